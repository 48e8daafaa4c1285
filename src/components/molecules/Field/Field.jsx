import { View } from 'react-native';
import { Text } from '@/components/atoms/Text/Text';
import { ErrorMessage } from '../ErrorMessage/ErrorMessage';
import { useStyles } from './styles';

/** Puts `label` above a control, and `error`, or else `hint`, below it. */
export function Field({ label, hint, error, errorAdvice, style, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <ErrorMessage
          message={error}
          advice={errorAdvice}
          style={styles.error}
        />
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

import { View } from 'react-native';
import { useStyles } from './styles';

/** The outline that TextField and PressableField share. */
export function FieldBox({ isFocused, hasError, isDisabled, children }) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.box,
        (isFocused || hasError) && styles.emphasised,
        hasError && styles.invalid,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </View>
  );
}

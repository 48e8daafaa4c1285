import { View } from 'react-native';
import { Button } from '@/components/atoms/Button/Button';
import { Icon } from '@/components/atoms/Icon/Icon';
import { Text } from '@/components/atoms/Text/Text';
import { useStyles } from './styles';

/** Explains a limit that `action`, the props of a Button, can lift. */
export function Notice({ icon, title, message, action, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.panel, style]}>
      <Icon icon={icon} />
      <View style={styles.texts}>
        {title ? <Text variant="bodyBold">{title}</Text> : null}
        <Text>{message}</Text>
        <Button variant="link" style={styles.action} {...action} />
      </View>
    </View>
  );
}

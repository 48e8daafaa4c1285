import { View } from 'react-native';
import { Button } from '@/components/atoms/Button/Button';
import { Icon } from '@/components/atoms/Icon/Icon';
import { Text } from '@/components/atoms/Text/Text';
import { useStyles } from './styles';

/** A remark within a screen. `action` holds the props of an optional Button. */
export function Notice({ icon, title, message, action, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.panel, action && styles.panelWithAction, style]}>
      <Icon isOnFirstLine icon={icon} />
      <View style={styles.content}>
        <View accessible>
          {title ? (
            <>
              <Text variant="bodyBold">{title}</Text>
              <Text variant="caption" color="textMuted">
                {message}
              </Text>
            </>
          ) : (
            <Text>{message}</Text>
          )}
        </View>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

import { Pressable, View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Spinner } from '../Spinner/Spinner';
import { useStyles } from './styles';

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  size = 22,
  color = 'text',
  isOutlined = false,
  isBusy = false,
  isDisabled = false,
  style,
}) {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.face,
            isOutlined && styles.outlined,
            pressed && styles.pressed,
          ]}
        >
          {isBusy ? (
            <Spinner color={color} />
          ) : (
            <Icon
              icon={icon}
              size={size}
              color={isDisabled ? 'disabled' : color}
            />
          )}
        </View>
      )}
    </Pressable>
  );
}

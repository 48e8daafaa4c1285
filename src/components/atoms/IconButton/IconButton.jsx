import { Pressable, View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Spinner } from '../Spinner/Spinner';
import { useStyles } from './styles';

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  size = 22,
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
            <Spinner />
          ) : (
            <Icon
              icon={icon}
              size={size}
              color={isDisabled ? 'disabled' : 'text'}
            />
          )}
        </View>
      )}
    </Pressable>
  );
}

import { Pressable, View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Spinner } from '../Spinner/Spinner';
import { useStyles } from './styles';

// At this scale, an icon of size 24 still fits the 38 px outline.
const MAX_FONT_SCALE = 1.2;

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
              maxFontScale={MAX_FONT_SCALE}
              color={isDisabled ? 'disabled' : 'text'}
            />
          )}
        </View>
      )}
    </Pressable>
  );
}

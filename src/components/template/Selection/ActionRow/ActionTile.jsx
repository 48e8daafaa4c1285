import { Pressable } from 'react-native';
import { Icon } from '@/components/atoms/Icon/Icon';
import { Spinner } from '@/components/atoms/Spinner/Spinner';
import { Text } from '@/components/atoms/Text/Text';
import { useStyles } from './styles';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'danger',
};
// Five tiles share a phone's width.
const MAX_FONT_SCALE = 1.2;

/** An icon above its label. The props are those of Button. */
export function ActionTile({
  label,
  icon,
  variant = 'secondary',
  isBusy,
  isDisabled,
  onPress,
}) {
  const styles = useStyles();
  const color = isDisabled ? 'disabled' : CONTENT_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        variant === 'primary' && !isDisabled && styles.primaryTile,
        pressed && styles.pressedTile,
      ]}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <Icon icon={icon} color={color} maxFontScale={MAX_FONT_SCALE} />
      )}
      <Text
        variant="captionBold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.tileLabel}
      >
        {label}
      </Text>
    </Pressable>
  );
}

import { Pressable, View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Spinner } from '../Spinner/Spinner';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onDanger',
  dashed: 'text',
  link: 'text',
};

function getTextVariant(variant, isCompact) {
  if (variant === 'link') {
    return 'label';
  }
  return isCompact ? 'buttonCompact' : 'subheading';
}

/**
 * `isRaised` adds the offset shadow that a primary button always has.
 * `isBusy` shows a spinner and ignores presses. `isLabelHidden` leaves only `icon`.
 */
export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  trailingIcon,
  isCompact = false,
  isLabelHidden = false,
  isRaised = variant === 'primary',
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}) {
  const styles = useStyles();
  const isLink = variant === 'link';
  const hasShadow = isRaised && !isDisabled;
  const color = isDisabled ? 'disabled' : CONTENT_COLORS[variant];
  const iconSize = isCompact && !isLabelHidden ? 15 : 18;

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
        <View style={variant === 'primary' && styles.tilted}>
          {hasShadow && <View style={styles.shadow} />}
          <View
            style={[
              styles.face,
              isCompact && styles.compact,
              styles[variant],
              isDisabled && !isLink && styles.disabled,
              pressed && (hasShadow ? styles.pressedRaised : styles.pressed),
            ]}
          >
            {isBusy && <Spinner color={color} style={styles.spinner} />}
            {icon && !isBusy && (
              <Icon icon={icon} size={iconSize} color={color} />
            )}
            {!isLabelHidden && (
              <Text
                variant={getTextVariant(variant, isCompact)}
                color={color}
                style={[styles.label, isLink && styles.linkLabel]}
              >
                {label}
              </Text>
            )}
            {trailingIcon && !isBusy && (
              <Icon icon={trailingIcon} size={iconSize} color={color} />
            )}
          </View>
        </View>
      )}
    </Pressable>
  );
}

import { Pressable, View } from 'react-native';
import { useTheme, useWindowLayout } from '@/theme';
import { Hatching } from '../Hatching/Hatching';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

const ICON_SIZE = 14;

/** Screen readers announce `isActive` as selected; `isHatched` is only visual. */
export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isActive = false,
  isHatched = isActive,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}) {
  const styles = useStyles();
  const gap = useTheme().spacing.tiny * useWindowLayout().fontScale;
  const color = isDisabled ? 'disabled' : 'text';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isActive }}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.face,
            { gap },
            isDisabled && styles.disabled,
            pressed && styles.pressed,
          ]}
        >
          {isHatched && !isDisabled && <Hatching />}
          {icon && <Icon icon={icon} size={ICON_SIZE} color={color} />}
          <Text variant="label" color={color} style={styles.label}>
            {label}
          </Text>
          {trailingIcon && (
            <Icon icon={trailingIcon} size={ICON_SIZE} color={color} />
          )}
        </View>
      )}
    </Pressable>
  );
}

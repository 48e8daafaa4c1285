import { Pressable, View } from 'react-native';
import { Hatching } from '../Hatching/Hatching';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

const ICON_SIZE = 14;

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isActive = false,
  isDisabled = false,
  accessibilityLabel = label,
}) {
  const styles = useStyles();
  const color = isDisabled ? 'disabled' : 'text';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isActive }}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.face,
            isDisabled && styles.disabled,
            pressed && styles.pressed,
          ]}
        >
          {isActive && !isDisabled && <Hatching />}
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

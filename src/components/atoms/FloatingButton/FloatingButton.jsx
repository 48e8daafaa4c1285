import { Pressable, View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingButton({
  icon,
  accessibilityLabel,
  onPress,
  isDisabled = false,
}) {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {({ pressed }) => (
        <>
          {!isDisabled && <View style={styles.shadow} />}
          <View
            style={[
              styles.face,
              isDisabled && styles.disabled,
              pressed && styles.pressed,
            ]}
          >
            <Icon
              icon={icon}
              size={28}
              maxFontScale={1}
              color={isDisabled ? 'disabled' : 'onPrimary'}
            />
          </View>
        </>
      )}
    </Pressable>
  );
}

import { Pressable, View } from 'react-native';
import { Icon } from '@/components/atoms/Icon/Icon';
import { Text } from '@/components/atoms/Text/Text';
import { useStyles } from './styles';

const MAX_FONT_SCALE = 1.4;

/**
 * `options` is a list of `{ value, label, icon }`. An option with an icon shows
 * it in place of the label, which screen readers still speak.
 */
export function SegmentedControl({
  options,
  value,
  onChange,
  accessibilityLabel,
  isCompact = false,
  style,
}) {
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      // Otherwise view flattening makes the options siblings of their group.
      collapsable={false}
      style={[styles.group, style]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'background' : 'text';

        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.touchTarget,
              isCompact ? styles.compact : styles.stretched,
            ]}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.segment,
                  index > 0 && styles.following,
                  pressed && styles.pressed,
                  isSelected && styles.selected,
                ]}
              >
                {option.icon ? (
                  <Icon
                    icon={option.icon}
                    maxFontScale={MAX_FONT_SCALE}
                    color={color}
                  />
                ) : (
                  <Text
                    variant="label"
                    color={color}
                    isCentered
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                  >
                    {option.label}
                  </Text>
                )}
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { Checkbox } from '@/components/atoms/Checkbox/Checkbox';
import { Icon } from '@/components/atoms/Icon/Icon';
import { Text } from '@/components/atoms/Text/Text';
import { useStyles } from './styles';

function getChevronColor(isSelected, isDisabled) {
  if (isDisabled) {
    return 'disabled';
  }
  return isSelected ? 'onPrimary' : 'text';
}

/**
 * With `onPress` the row is a button, or a checkbox when `isChecked` is defined.
 * `children` go under the title. `isSelected` marks the row whose page is open
 * beside the list.
 */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isChecked,
  isSelected = false,
  isDisabled = false,
  accessibilityLabel,
  style,
  children,
}) {
  const styles = useStyles();
  const isCheckbox = isChecked !== undefined;
  const hasChevron = Boolean(onPress) && !isCheckbox && trailing === undefined;

  const content = (
    <>
      {leading}
      <View accessible={!onPress && !children} style={styles.texts}>
        <Text variant="bodyBold" color={isDisabled ? 'textMuted' : 'text'}>
          {title}
        </Text>
        {children}
        {subtitle ? (
          <Text color="textMuted" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {isCheckbox && <Checkbox isChecked={isChecked} />}
      {hasChevron && (
        <Icon
          icon={ChevronRight}
          color={getChevronColor(isSelected, isDisabled)}
          style={isSelected && styles.selectedChevron}
        />
      )}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Pressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        isSelected && styles.selected,
        pressed && styles.pressed,
        style,
      ]}
    >
      {content}
    </Pressable>
  );
}

import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/atoms/Icon/Icon';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { Text } from '@/components/atoms/Text/Text';
import { Field } from '../Field/Field';
import { FieldBox } from '../FieldBox/FieldBox';
import { useStyles } from './styles';

/** Looks like a TextField and opens a picker. `value` is the text to show. */
export function PressableField({
  label,
  icon,
  value,
  placeholder = '',
  hint,
  error,
  onPress,
  onClear,
  isDisabled = false,
  style,
}) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const text = value || placeholder;

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <FieldBox hasError={Boolean(error)} isDisabled={isDisabled}>
        <Pressable
          role="button"
          aria-label={text ? `${label}, ${text}` : label}
          disabled={isDisabled}
          onPress={onPress}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          {icon && <Icon icon={icon} size={18} />}
          <Text
            variant={value ? 'input' : 'lead'}
            color={value && !isDisabled ? 'text' : 'textMuted'}
            style={styles.text}
          >
            {text}
          </Text>
        </Pressable>
        {onClear && value ? (
          <IconButton
            icon={X}
            size={20}
            accessibilityLabel={t('clearField', { label })}
            isDisabled={isDisabled}
            onPress={onClear}
          />
        ) : null}
      </FieldBox>
    </Field>
  );
}

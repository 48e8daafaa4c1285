import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Icon } from '@/components/atoms/Icon/Icon';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { useTheme } from '@/theme';
import { Field } from '../Field/Field';
import { FieldBox } from '../FieldBox/FieldBox';
import { useStyles } from './styles';

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

/** `ref` and any prop not named here go to the TextInput. */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  errorAdvice,
  isPassword = false,
  isClearable = false,
  value,
  onChangeText,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation('common');
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      errorAdvice={errorAdvice}
      style={style}
    >
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        {icon && <Icon icon={icon} size={18} style={styles.icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.text}
          keyboardAppearance={scheme}
          disableFullscreenUI
          style={[styles.input, !value && styles.emptyInput]}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            accessibilityLabel={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {isClearable && value ? (
          <IconButton
            icon={X}
            size={20}
            accessibilityLabel={t('clearField', { label })}
            onPress={() => onChangeText('')}
          />
        ) : null}
      </FieldBox>
    </Field>
  );
}

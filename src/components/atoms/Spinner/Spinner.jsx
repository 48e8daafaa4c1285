import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/theme';

export function Spinner({ color = 'text', style }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors[color]}
      style={style}
    />
  );
}

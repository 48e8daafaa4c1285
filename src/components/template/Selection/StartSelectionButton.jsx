import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms/IconButton/IconButton';

/** The visible alternative to a long press on a photo. */
export function StartSelectionButton({ selection }) {
  const { t } = useTranslation('selection');

  return (
    <IconButton
      icon={SquareCheck}
      accessibilityLabel={t('start')}
      onPress={selection.startSelection}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms/Button/Button';
import { ProgressBar } from '@/components/atoms/ProgressBar/ProgressBar';
import { Text } from '@/components/atoms/Text/Text';
import { Sheet } from '@/components/molecules/Sheet/Sheet';

export function SaveProgressSheet({ photoCount, fraction, onCancel }) {
  const { t } = useTranslation('selection');
  const title = t('save.progressTitle', { count: photoCount });

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common:cancel')} onPress={onCancel} />}
    >
      <ProgressBar isLarge progress={fraction} accessibilityLabel={title} />
      <Text color="textMuted">{t('save.progressMessage')}</Text>
    </Sheet>
  );
}

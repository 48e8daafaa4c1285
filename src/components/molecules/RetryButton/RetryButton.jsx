import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms/Button/Button';

/** A Button with the icon and label of Retry. */
export function RetryButton(props) {
  const { t } = useTranslation('common');

  return <Button icon={RotateCw} label={t('retry')} {...props} />;
}

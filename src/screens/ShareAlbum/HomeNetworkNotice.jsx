import HouseWifi from 'lucide-react-native/icons/house-wifi';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/molecules';
import { isHomeNetworkUrl } from './homeNetwork';

/** Renders nothing if `url` can be reached from the internet. */
export function HomeNetworkNotice({ url }) {
  const { t } = useTranslation('share');

  return (
    isHomeNetworkUrl(url) && (
      <Notice
        icon={HouseWifi}
        title={t('homeNetwork.title')}
        message={t('homeNetwork.advice')}
      />
    )
  );
}

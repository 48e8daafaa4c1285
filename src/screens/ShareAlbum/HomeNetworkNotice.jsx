import HouseWifi from 'lucide-react-native/icons/house-wifi';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/atoms';
import { isHomeNetworkUrl } from './homeNetwork';
import { useStyles } from './styles';

/** Renders nothing if `url` works from anywhere. */
export function HomeNetworkNotice({ url }) {
  const { t } = useTranslation('share');
  const styles = useStyles();

  if (!isHomeNetworkUrl(url)) {
    return null;
  }
  return (
    <View accessible style={styles.notice}>
      <Icon icon={HouseWifi} />
      <View style={styles.noticeTexts}>
        <Text variant="bodyBold">{t('homeNetwork.title')}</Text>
        <Text variant="caption" color="textMuted">
          {t('homeNetwork.advice')}
        </Text>
      </View>
    </View>
  );
}

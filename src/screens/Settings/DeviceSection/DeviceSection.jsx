import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '@/components/molecules';
import { useWindowLayout } from '@/theme';
import { CacheRow } from '../CacheRow/CacheRow';
import { NotificationsRow } from '../NotificationsRow/NotificationsRow';
import { useStyles } from '../styles';

export function DeviceSection() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { isTablet } = useWindowLayout();

  return (
    <View style={styles.section}>
      <SectionHeading
        isSmall
        title={t(isTablet ? 'thisTablet' : 'thisPhone')}
      />
      <NotificationsRow />
      <CacheRow style={styles.lastRow} />
    </View>
  );
}

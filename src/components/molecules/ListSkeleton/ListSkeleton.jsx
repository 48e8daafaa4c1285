import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/atoms/Skeleton/Skeleton';
import { useStyles } from './styles';

const ROW_WIDTHS = ['55%', '40%', '65%', '35%'];

/** A placeholder for ListRows that are loading. */
export function ListSkeleton({ style }) {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={style}>
      {ROW_WIDTHS.map(width => (
        <Skeleton key={width} style={[styles.row, { width }]} />
      ))}
    </View>
  );
}

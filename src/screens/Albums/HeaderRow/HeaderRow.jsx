import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, Text } from '@/components/atoms';
import { COLUMN_GAP } from '../columns';
import { useStyles } from './styles';

function GroupHeader({ title, albumCount, columnSpan }) {
  const { t } = useTranslation('albums');
  const styles = useStyles();
  const countLabel = t('albumCount', { count: albumCount });
  const spanStyle = {
    flexGrow: columnSpan,
    flexBasis: (columnSpan - 1) * COLUMN_GAP,
  };

  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}, ${countLabel}`}
      style={[styles.header, spanStyle]}
    >
      <Tag
        label={title}
        textVariant="subheading"
        tiltDegrees={-1}
        style={styles.tag}
      />
      <View style={styles.rule} />
      <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.4}>
        {countLabel}
      </Text>
    </View>
  );
}

/** Each of `headers` spans from its columnIndex to the next header's. */
export function HeaderRow({ headers, columnCount, fallbackTitle }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {headers.map(({ title, albumCount, columnIndex }, index) => (
        <GroupHeader
          key={columnIndex}
          title={title ?? fallbackTitle}
          albumCount={albumCount}
          columnSpan={
            (headers[index + 1]?.columnIndex ?? columnCount) - columnIndex
          }
        />
      ))}
    </View>
  );
}

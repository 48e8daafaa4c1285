import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, Text } from '@/components/atoms';
import { useStyles } from './styles';

export function GroupHeader({ title, albumCount }) {
  const { t } = useTranslation('albums');
  const styles = useStyles();
  const countLabel = t('albumCount', { count: albumCount });

  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}, ${countLabel}`}
      style={styles.row}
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

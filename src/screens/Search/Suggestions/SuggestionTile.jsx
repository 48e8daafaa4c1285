import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Print, RemoteImage, Skeleton, Text } from '@/components/atoms';
import { useWindowLayout } from '@/theme';
import { useStyles } from './styles';

const TILT_DEGREES = [-2, 1.5, -1, 2];
const TILE_WIDTHS = { phone: 100, tablet: 168 };
const MAX_WIDTH_SCALE = 1.6;

// A tile widens with the text size, so that its name does not break mid-word.
function useTileWidth() {
  const { isTablet, fontScale } = useWindowLayout();
  const scale = Math.min(Math.max(fontScale, 1), MAX_WIDTH_SCALE);
  return isTablet ? TILE_WIDTHS.tablet : TILE_WIDTHS.phone * scale;
}

export function SuggestionTile({ index, value, photoCount, cover, onPress }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const width = useTileWidth();
  const countLabel = t('photoCount', { count: photoCount });

  return (
    <Pressable
      role="button"
      aria-label={`${value}, ${countLabel}`}
      onPress={onPress}
      style={({ pressed }) => [{ width }, pressed && styles.pressed]}
    >
      <Print
        tiltDegrees={TILT_DEGREES[index % TILT_DEGREES.length]}
        style={styles.print}
      >
        <RemoteImage
          path={cover.thumbUrl}
          thumbHash={cover.thumbHash}
          style={styles.image}
        />
      </Print>
      <Text variant="bodyBold" numberOfLines={1}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {countLabel}
      </Text>
    </Pressable>
  );
}

export function SuggestionTileSkeleton() {
  const styles = useStyles();
  const width = useTileWidth();

  return (
    <View style={{ width }}>
      <Skeleton style={styles.print} />
      <Skeleton style={styles.nameSkeleton} />
    </View>
  );
}

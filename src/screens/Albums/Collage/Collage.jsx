import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Hatching,
  Icon,
  Print,
  RemoteImage,
  Skeleton,
  Text,
} from '@/components/atoms';
import { getCollageSlots } from './collageLayouts';
import { useStyles } from './styles';

const MAX_PRINT_COUNT = 4;

function EmptyCollage({ albumId }) {
  const { t } = useTranslation('albums');
  const styles = useStyles();
  const [backSlot, frontSlot] = getCollageSlots(albumId, 2);

  return (
    <View style={styles.collage}>
      <Print tiltDegrees={backSlot.tiltDegrees} style={backSlot.frame}>
        <Hatching />
      </Print>
      <Print tiltDegrees={frontSlot.tiltDegrees} style={frontSlot.frame}>
        <Icon icon={ImagePlus} size={32} maxFontScale={1} />
        <Text
          variant="label"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.emptyLabel}
        >
          {t('noPhotos')}
        </Text>
      </Print>
    </View>
  );
}

export function Collage({ albumId, covers }) {
  const styles = useStyles();

  if (covers.length === 0) {
    return <EmptyCollage albumId={albumId} />;
  }
  return (
    <View style={styles.collage}>
      {getCollageSlots(albumId, covers.length).map(
        ({ coverIndex, tiltDegrees, frame }) => (
          <Print key={coverIndex} tiltDegrees={tiltDegrees} style={frame}>
            <RemoteImage
              path={covers[coverIndex].thumbUrl}
              thumbHash={covers[coverIndex].thumbHash}
              style={styles.image}
            />
          </Print>
        ),
      )}
    </View>
  );
}

/** `seed` selects the layout, as an album's id does. */
export function CollageSkeleton({ seed }) {
  const styles = useStyles();

  return (
    <View style={styles.collage}>
      {getCollageSlots(seed, MAX_PRINT_COUNT).map(
        ({ coverIndex, tiltDegrees, frame }) => (
          <View
            key={coverIndex}
            style={[
              styles.skeletonPrint,
              frame,
              { transform: [{ rotate: `${tiltDegrees}deg` }] },
            ]}
          >
            <Skeleton style={styles.image} />
          </View>
        ),
      )}
    </View>
  );
}

import ImageIcon from 'lucide-react-native/icons/image';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AlbumNumber, Icon, Tag, Text } from '@/components/atoms';
import { DetailList } from '@/components/molecules/DetailList/DetailList';
import { useStores } from '@/store';
import { useWindowLayout } from '@/theme';
import { useFormatters } from '@/utils/useFormatters';
import { Collage } from '../Collage/Collage';
import { useStyles } from './styles';

const MAX_COUNT_FONT_SCALE = 1.4;

export const AlbumCard = observer(function AlbumCard({ album, onPress }) {
  const { t } = useTranslation('albums');
  const styles = useStyles();
  const { formatDateRange, formatNumber } = useFormatters();
  const newPhotoCount = useStores().newPhotos.getCount(album.id);
  const { isShort } = useWindowLayout();
  // A phone in landscape has the narrowest cards, three to a row.
  const titleVariant = isShort ? 'subheading' : 'heading';

  const details = [
    album.placeName,
    formatDateRange(album.startDate, album.endDate),
  ].filter(Boolean);
  const newPhotoLabel =
    newPhotoCount > 0 ? t('newPhotoCount', { count: newPhotoCount }) : null;
  const accessibilityLabel = [
    `#${album.number} ${album.title}`,
    ...details,
    t('common:photoCount', { count: album.photoCount }),
    newPhotoLabel,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress(album.id)}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <Collage albumId={album.id} covers={album.covers} />
      {newPhotoLabel && (
        <Tag
          variant="primary"
          label={newPhotoLabel}
          tiltDegrees={-3}
          style={styles.newPhotoTag}
        />
      )}
      <View style={styles.caption}>
        <AlbumNumber number={album.number} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant={titleVariant} numberOfLines={3} style={styles.title}>
              {album.title}
            </Text>
            <View style={styles.photoCount}>
              <Icon
                icon={ImageIcon}
                size={14}
                maxFontScale={MAX_COUNT_FONT_SCALE}
              />
              <Text
                variant="captionBold"
                maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
              >
                {formatNumber(album.photoCount)}
              </Text>
            </View>
          </View>
          {/* The card's label already has the details. */}
          <View aria-hidden>
            <DetailList details={details} />
          </View>
        </View>
      </View>
    </Pressable>
  );
});

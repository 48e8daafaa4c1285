import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlbumNumber, Button, Text } from '@/components/atoms';
import { DetailList } from '@/components/molecules/DetailList/DetailList';
import { useAddPhotos } from '@/components/template';
import { useIsOffline, useStores } from '@/store';
import { useWindowLayout } from '@/theme';
import { useFormatters } from '@/utils/useFormatters';
import { useStyles } from './styles';

// A longer title takes the smaller type, so that it does not fill the screen.
const MAX_HEADLINE_LENGTH = 40;
// Below this width, two regular buttons do not fit one row.
const MIN_REGULAR_BUTTONS_WIDTH = 390;

export const AlbumSummary = observer(function AlbumSummary({
  album,
  selection,
}) {
  const { t } = useTranslation('album');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { userId } = useStores().session;
  const { formatDateRange } = useFormatters();
  const { addPhotos, isPicking } = useAddPhotos(album.id);
  const { width, isLandscape, isTablet } = useWindowLayout();
  // In landscape the summary shares a phone's width with the map.
  const isCompact = isLandscape ? !isTablet : width < MIN_REGULAR_BUTTONS_WIDTH;

  const details = [
    album.placeName,
    formatDateRange(album.startDate, album.endDate),
    t('common:photoCount', { count: album.photoCount }),
    t(`audience.${album.audience}`),
    album.ownerId !== userId && t('byOwner', { ownerName: album.ownerName }),
  ];

  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <View
          accessible
          role="heading"
          aria-label={`#${album.number} ${album.title}`}
          style={styles.titleRow}
        >
          <AlbumNumber number={album.number} />
          <Text
            variant={
              album.title.length > MAX_HEADLINE_LENGTH ? 'heading' : 'headline'
            }
            style={styles.title}
          >
            {album.title}
          </Text>
        </View>
        <DetailList details={details.filter(Boolean)} />
      </View>
      <View style={styles.buttons}>
        <Button
          isCompact={isCompact}
          icon={Play}
          label={t('slideshow')}
          isDisabled={album.photoCount === 0}
          onPress={() =>
            navigation.navigate('Slideshow', { albumId: album.id })
          }
          style={styles.button}
        />
        <Button
          // In selection mode the primary button is among the selection's actions.
          variant={selection.isActive ? 'secondary' : 'primary'}
          isCompact={isCompact}
          icon={Plus}
          label={t('addPhotos')}
          isDisabled={isOffline}
          isBusy={isPicking}
          onPress={addPhotos}
          style={styles.button}
        />
      </View>
    </View>
  );
});

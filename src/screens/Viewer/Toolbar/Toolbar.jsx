import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button, IconButton, ProgressBar, Text } from '@/components/atoms';
import { FullScreenBar } from '@/components/template';
import { useIsOffline } from '@/store';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useStyles } from './styles';
import { useSharePhoto } from './useSharePhoto';

const SHARE_ICON = Platform.select({ android: Share2, default: Share });

/** Props not named here go to FullScreenBar. */
export function Toolbar({ photo, actions, isVisible, ...barProps }) {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { sharePhoto, cancelShare, progress } = useSharePhoto(photo);
  const isSharing = progress !== null;
  useAnnouncement(isSharing && t('share.preparing'));

  const shareProgress = isSharing && (
    <View style={styles.share}>
      <View style={styles.progress}>
        <Text variant="captionBold">{t('share.preparing')}</Text>
        <ProgressBar
          progress={progress}
          accessibilityLabel={t('share.preparing')}
        />
      </View>
      <Button variant="link" label={t('common:cancel')} onPress={cancelShare} />
    </View>
  );

  return (
    <FullScreenBar
      isVisible={isVisible || isSharing}
      footer={shareProgress}
      {...barProps}
    >
      <IconButton
        icon={SHARE_ICON}
        accessibilityLabel={t('share.action')}
        isDisabled={isOffline || isSharing}
        onPress={sharePhoto}
      />
      <IconButton
        icon={Download}
        accessibilityLabel={t('saveOriginal')}
        isDisabled={isOffline || isSharing}
        onPress={() => actions.savePhotos([photo])}
      />
      {actions.getPermissions([photo]).canDelete && (
        <IconButton
          icon={Trash}
          accessibilityLabel={t('common:delete')}
          isBusy={actions.pendingActionName === 'deletePhotos'}
          isDisabled={isOffline}
          onPress={() => actions.deletePhotos([photo])}
        />
      )}
    </FullScreenBar>
  );
}

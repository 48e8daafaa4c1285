import Download from 'lucide-react-native/icons/download';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '@/store';
import { usePhotoActions } from '../PhotoActions/usePhotoActions';
import { useBottomInset } from '../Screen/useBottomInset';
import { ActionRow } from './ActionRow/ActionRow';
import { useStyles } from './styles';

const BUTTONS = [
  { actionName: 'savePhotos', labelKey: 'save', icon: Download },
  { actionName: 'editPeople', labelKey: 'people', icon: Users },
  {
    actionName: 'addToAlbum',
    labelKey: 'addToAlbum',
    icon: Plus,
    variant: 'primary',
    permission: 'canAddToAlbum',
  },
  {
    actionName: 'removeFromAlbum',
    labelKey: 'remove',
    icon: ImageMinus,
    permission: 'canRemove',
  },
  {
    actionName: 'deletePhotos',
    labelKey: 'delete',
    icon: Trash,
    variant: 'destructive',
    permission: 'canDelete',
  },
];

/** Floats over the grid the actions that every selected photo permits. */
export const SelectionActions = observer(function SelectionActions({
  selection,
  photos,
  album,
  onLayout,
}) {
  const { t } = useTranslation('selection');
  const styles = useStyles();
  const isOffline = useIsOffline();
  const bottomInset = useBottomInset();
  const actions = usePhotoActions({ album, onComplete: keepFailedSelected });

  function keepFailedSelected({ failed }) {
    if (failed.length === 0) {
      selection.endSelection();
    } else {
      selection.replaceSelection(failed.map(({ photo }) => photo));
    }
  }

  function isOtherActionPending(actionName) {
    return ![null, actionName].includes(actions.pendingActionName);
  }

  const selectedPhotos = selection.filterSelected(photos);
  const permissions = actions.getPermissions(selectedPhotos);
  const buttons = BUTTONS.filter(
    ({ permission }) => !permission || permissions[permission],
  ).map(({ actionName, labelKey, icon, variant }) => ({
    label: t(`actions.${labelKey}`),
    icon,
    variant,
    isBusy: actions.pendingActionName === actionName,
    isDisabled: isOffline || isOtherActionPending(actionName),
    onPress: () => actions[actionName](selectedPhotos),
  }));

  return (
    <>
      {selectedPhotos.length > 0 && (
        <View
          onLayout={onLayout}
          style={[styles.actionLayer, { bottom: bottomInset }]}
        >
          <ActionRow buttons={buttons} />
        </View>
      )}
      {actions.overlay}
    </>
  );
});

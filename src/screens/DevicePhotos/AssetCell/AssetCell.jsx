import { observer } from 'mobx-react-lite';
import { Pressable } from 'react-native';
import { LocalThumbnail } from '@/components/atoms';
import { DurationBadge } from '@/components/atoms/DurationBadge/DurationBadge';
import { SelectionMark } from '@/components/atoms/SelectionMark/SelectionMark';
import { useStyles } from './styles';

export const AssetCell = observer(function AssetCell({ asset, selection }) {
  const styles = useStyles();
  const isSelected = selection.isSelected(asset.id);

  return (
    <Pressable
      role="checkbox"
      aria-label={asset.file.fileName}
      aria-checked={isSelected}
      onPress={() => selection.togglePhoto(asset.id)}
      style={({ pressed }) => [styles.fill, pressed && styles.pressed]}
    >
      <LocalThumbnail file={asset.file} style={styles.fill} />
      {asset.file.kind === 'video' && (
        <DurationBadge durationSec={asset.durationSec} />
      )}
      {isSelected && <SelectionMark />}
    </Pressable>
  );
});

import { LEG_MODES } from '@homeroll/common/schemas/album';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon, IconButton } from '@/components/atoms';
import { ICONS_BY_MODE } from '@/components/atoms/ModeBadge/modeIcons';
import { SegmentedControl } from '@/components/molecules';
import { StopName } from '@/components/molecules/StopName/StopName';
import { useStyles } from './styles';

const INDEX_OFFSETS_BY_ACTION = { moveUp: -1, moveDown: 1 };

/** A stop and, with `nextStop`, the mode of the leg that leaves it. */
export function StopRow({
  stop,
  index,
  nextStop,
  mode,
  onModeChange,
  onMove,
  onRemove,
}) {
  const { t } = useTranslation('albumForm');
  const styles = useStyles();
  const { name } = stop;
  const number = index + 1;
  const moveActions = [index > 0 && 'moveUp', nextStop && 'moveDown']
    .filter(Boolean)
    .map(action => ({ name: action, label: t(`journey.${action}`) }));

  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <View
          accessible
          role="group"
          aria-label={t('journey:stop', { number, name })}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(index + INDEX_OFFSETS_BY_ACTION[nativeEvent.actionName])
          }
          style={styles.stop}
        >
          <StopName stop={stop} index={index} />
        </View>
        <IconButton
          icon={X}
          size={18}
          accessibilityLabel={t('journey.remove', { name })}
          onPress={onRemove}
        />
        <Sortable.Handle>
          <View testID="stop-handle" style={styles.handle}>
            <Icon icon={GripHorizontal} />
          </View>
        </Sortable.Handle>
      </View>
      {nextStop && (
        <View style={styles.leg}>
          <View style={styles.connector} />
          <SegmentedControl
            accessibilityLabel={t('journey.leg', {
              from: name,
              to: nextStop.name,
            })}
            options={LEG_MODES.map(value => ({
              value,
              label: t(`journey:modes.${value}`),
              icon: ICONS_BY_MODE[value],
            }))}
            value={mode}
            onChange={onModeChange}
            style={styles.modes}
          />
        </View>
      )}
    </View>
  );
}

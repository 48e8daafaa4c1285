import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { ICONS_BY_MODE } from './modeIcons';
import { useStyles } from './styles';

/** The round icon of a leg's mode of travel. */
export function ModeBadge({ mode, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.badge, style]}>
      <Icon
        icon={ICONS_BY_MODE[mode]}
        size={15}
        maxFontScale={1}
        color="background"
      />
    </View>
  );
}

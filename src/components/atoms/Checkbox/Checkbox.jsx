import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

/** Draws the mark only: the row or cell around it has the role and the state. */
export function Checkbox({ isChecked, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.box, isChecked && styles.checked, style]}>
      {isChecked && (
        <Icon icon={Check} size={18} maxFontScale={1} color="onPrimary" />
      )}
    </View>
  );
}

import { View } from 'react-native';
import { Checkbox } from '../Checkbox/Checkbox';
import { useStyles } from './styles';

/** Covers a selected grid cell with a frame and a tick. */
export function SelectionMark() {
  const styles = useStyles();

  return (
    <View style={styles.outerFrame}>
      <View style={styles.innerFrame} />
      <Checkbox isChecked style={styles.tick} />
    </View>
  );
}

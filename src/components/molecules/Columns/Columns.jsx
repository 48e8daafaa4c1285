import { View } from 'react-native';
import { useWindowLayout } from '@/theme';
import { useStyles } from './styles';

/** Puts `left` beside `right` in a wide window, and otherwise above it. */
export function Columns({ left, right }) {
  const styles = useStyles();
  const { hasTwoColumns } = useWindowLayout();
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];

  return (
    <View style={hasTwoColumns ? styles.row : styles.stack}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

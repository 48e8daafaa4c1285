import { View } from 'react-native';
import { useStyles } from './styles';

/** Lays out `columnCount` equal cells; `renderCell(columnIndex)` fills each. */
export function CardRow({ columnCount, hasDivider, renderCell }) {
  const styles = useStyles();

  return (
    <View style={[styles.row, hasDivider && styles.divided]}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

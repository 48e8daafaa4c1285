import { View } from 'react-native';
import { useStyles } from './styles';

/**
 * Lays out `columnCount` cells of equal width; `renderCell(columnIndex)` fills
 * each. Cells are keyed by column, so that a recycled row reuses their views.
 */
export function CellRow({ columnCount, renderCell, style, cellStyle }) {
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={[styles.cell, cellStyle]}>
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

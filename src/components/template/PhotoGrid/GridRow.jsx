import { View } from 'react-native';
import { useStyles } from './styles';

/** A row of square cells, keyed by column so that FlashList recycles them. */
export function GridRow({ columnCount, renderCell }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.square}>
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

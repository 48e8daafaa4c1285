import { CellRow } from '@/components/atoms/CellRow/CellRow';
import { useStyles } from './styles';

/** A CellRow of square cells. */
export function GridRow(props) {
  const styles = useStyles();

  return <CellRow {...props} style={styles.row} cellStyle={styles.square} />;
}

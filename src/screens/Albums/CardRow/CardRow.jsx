import { CellRow } from '@/components/atoms/CellRow/CellRow';
import { useStyles } from './styles';

/** A CellRow of album cards. */
export function CardRow({ hasDivider, ...rowProps }) {
  const styles = useStyles();

  return (
    <CellRow {...rowProps} style={[styles.row, hasDivider && styles.divided]} />
  );
}

import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useSideInsetStyle } from '@/theme';
import { SelectionBar } from './SelectionBar';
import { useStyles } from './styles';

/** Shows `children`, the screen's Header, except in selection mode. */
export const SelectionHeader = observer(function SelectionHeader({
  children,
  ...barProps
}) {
  const styles = useStyles();
  const sideInsetStyle = useSideInsetStyle();

  if (!barProps.selection.isActive) {
    return children;
  }
  return (
    <View style={[styles.header, sideInsetStyle]}>
      <SelectionBar {...barProps} style={styles.headerBar} />
    </View>
  );
});

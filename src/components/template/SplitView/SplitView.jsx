import { ScrollView, View } from 'react-native';
import { useBottomInset } from '../Screen/useBottomInset';
import { useStyles } from './styles';

/**
 * For a wide window: a scrolling `sidebar`, with `children` filling the rest.
 * `children` stay mounted when `sidebar` becomes falsy.
 */
export function SplitView({ sidebar, children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <View style={styles.row}>
      {sidebar && (
        <View style={styles.sidebar}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottomInset }}
          >
            {sidebar}
          </ScrollView>
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

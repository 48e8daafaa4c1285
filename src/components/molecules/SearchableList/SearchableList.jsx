import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { RecyclingList } from '@/components/atoms/RecyclingList/RecyclingList';
import { Text } from '@/components/atoms/Text/Text';
import { ErrorState } from '../ErrorState/ErrorState';
import { ListSkeleton } from '../ListSkeleton/ListSkeleton';
import { TextField } from '../TextField/TextField';
import { useStyles } from './styles';

/**
 * The body of a Sheet: a TextField with `fieldProps` over `items`, which the
 * caller filters. While `items` is undefined it shows the state of `query`.
 */
export function SearchableList({
  fieldProps,
  query,
  items,
  getKey,
  renderRow,
  emptyMessage,
}) {
  const styles = useStyles();

  function renderList() {
    if (items) {
      return (
        <RecyclingList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }) => renderRow(item)}
          ListEmptyComponent={
            <Text color="textMuted" isCentered style={styles.emptyMessage}>
              {emptyMessage}
            </Text>
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      );
    }
    if (query.error) {
      return (
        <ErrorState
          error={query.error}
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
      );
    }
    return <ListSkeleton style={styles.list} />;
  }

  return (
    <View style={styles.container}>
      <TextField
        isLabelHidden
        isClearable
        icon={Search}
        placeholder={fieldProps.label}
        autoCorrect={false}
        style={styles.field}
        {...fieldProps}
      />
      {renderList()}
    </View>
  );
}

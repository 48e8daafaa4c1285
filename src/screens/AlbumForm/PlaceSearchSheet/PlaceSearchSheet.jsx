import { MAX_PLACE_NAME_LENGTH } from '@homeroll/common/limits';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/atoms';
import { ListRow, Sheet, TextField } from '@/components/molecules';
import { PlaceResults } from './PlaceResults';
import { useStyles } from './styles';

/** With `onSelectText`, the typed text can be chosen in place of a result. */
export function PlaceSearchSheet({
  title,
  initialText = '',
  onSelectPlace,
  onSelectText,
  onClose,
}) {
  const { t } = useTranslation('albumForm');
  const styles = useStyles();
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();

  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <View style={styles.field}>
        <TextField
          label={t('search.label')}
          isLabelHidden
          isClearable
          icon={Search}
          placeholder={t('search.placeholder')}
          value={text}
          maxLength={MAX_PLACE_NAME_LENGTH}
          autoFocus
          autoCorrect={false}
          autoCapitalize="words"
          returnKeyType={onSelectText ? 'done' : 'search'}
          onChangeText={setText}
          onSubmitEditing={() => onSelectText?.(trimmedText)}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
      >
        {onSelectText && trimmedText !== '' && (
          <ListRow
            title={t('search.useText', { text: trimmedText })}
            subtitle={t('search.useTextHint')}
            leading={<Icon icon={Pencil} />}
            trailing={null}
            onPress={() => onSelectText(trimmedText)}
          />
        )}
        <PlaceResults text={trimmedText} onSelect={onSelectPlace} />
      </ScrollView>
    </Sheet>
  );
}

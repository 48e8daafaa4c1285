import { MAX_PERSON_NAME_LENGTH } from '@homeroll/common/limits';
import { personNameSchema } from '@homeroll/common/schemas/photo';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms/Button/Button';
import { HighlightedText } from '@/components/atoms/HighlightedText/HighlightedText';
import { Icon } from '@/components/atoms/Icon/Icon';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { SearchableList } from '@/components/molecules/SearchableList/SearchableList';
import { Sheet } from '@/components/molecules/Sheet/Sheet';
import { useFacetsQuery } from '@/services';
import { containsText } from '@/utils/textMatch';
import { useConfirmedClose } from '../DiscardConfirmation/useConfirmedClose';
import { countPeople, filterChangedPhotos, findKnownName } from './peopleDraft';

/** Edits the names in `photos`. `onSave` receives a draft: see peopleDraft.js. */
export function PeopleEditor({ photos, isSaving, onSave, onClose, children }) {
  const { t } = useTranslation('selection');
  const knownPeople = useFacetsQuery({}, 'people').data?.people ?? [];
  const photoCounts = useMemo(() => countPeople(photos), [photos]);
  const [draft, setDraft] = useState(new Map());
  const [newNames, setNewNames] = useState([]);
  const [text, setText] = useState('');

  const names = Array.from(
    new Set([
      ...newNames,
      ...photoCounts.keys(),
      ...knownPeople.map(({ value }) => value),
    ]),
  );
  const typedName = personNameSchema.safeParse(text).data;
  const knownName = typedName && findKnownName(names, typedName);
  const isNewName = Boolean(typedName) && !knownName;
  const matchingNames = names.filter(name => containsText(name, text));
  // A name that is still in the field counts, as if it had been submitted.
  const finalDraft = typedName
    ? new Map(draft).set(knownName ?? typedName, true)
    : draft;
  const hasChanges = filterChangedPhotos(photos, finalDraft).length > 0;
  const closeEditor = useConfirmedClose(hasChanges, onClose);

  function addTypedName() {
    if (isNewName) {
      setNewNames([typedName, ...newNames]);
    }
    setDraft(finalDraft);
    setText('');
  }

  function setPresence(name, isPresent) {
    setDraft(new Map(draft).set(name, isPresent));
    setText('');
  }

  function renderName(name) {
    if (isNewName && name === typedName) {
      return (
        <ListRow
          title={t('people.addName', { name })}
          trailing={<Icon icon={Plus} />}
          onPress={addTypedName}
        />
      );
    }
    const photoCount = photoCounts.get(name) ?? 0;
    const isInEveryPhoto = draft.get(name) ?? photoCount === photos.length;
    const isInSomePhotos =
      !draft.has(name) && !isInEveryPhoto && photoCount > 0;
    return (
      <ListRow
        title={<HighlightedText text={name} query={text} />}
        subtitle={
          isInSomePhotos &&
          t('people.inSomePhotos', { photoCount, totalCount: photos.length })
        }
        isChecked={isInEveryPhoto}
        onPress={() => setPresence(name, !isInEveryPhoto)}
      />
    );
  }

  return (
    <Sheet
      isScrollable={false}
      title={t('people.title', { count: photos.length })}
      onClose={closeEditor}
      footer={
        <Button
          variant="primary"
          label={t('common:save')}
          isBusy={isSaving}
          isDisabled={!hasChanges}
          onPress={() => onSave(finalDraft)}
        />
      }
    >
      <SearchableList
        fieldProps={{
          label: t('people.field'),
          icon: UserPlus,
          value: text,
          maxLength: MAX_PERSON_NAME_LENGTH,
          autoCapitalize: 'words',
          returnKeyType: 'done',
          onChangeText: setText,
          onSubmitEditing: addTypedName,
        }}
        items={isNewName ? [...matchingNames, typedName] : matchingNames}
        getKey={name => name}
        renderRow={renderName}
        emptyMessage={t('people.empty')}
      />
      {children}
    </Sheet>
  );
}

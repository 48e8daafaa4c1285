import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PressableField, SheetPresence } from '@/components/molecules';
import { PlaceSearchSheet } from '../PlaceSearchSheet/PlaceSearchSheet';
import { useSetFields } from '../useSetFields';

export function PlaceField() {
  const { t } = useTranslation('albumForm');
  const { field, fieldState } = useController({ name: 'placeName' });
  const setFields = useSetFields();
  const [isSearching, setIsSearching] = useState(false);

  function setPlace({ name, lat = null, lon = null }) {
    setFields({ placeName: name, placeLat: lat, placeLon: lon });
    setIsSearching(false);
  }

  // Unchanged text keeps the coordinates that came with it.
  function setFreeText(text) {
    if (text === field.value) {
      setIsSearching(false);
    } else {
      setPlace({ name: text });
    }
  }

  return (
    <>
      <PressableField
        label={t('place.label')}
        icon={MapPin}
        value={field.value}
        placeholder={t('place.placeholder')}
        error={fieldState.error && t('invalidText')}
        onPress={() => setIsSearching(true)}
        onClear={() => setPlace({ name: '' })}
      />
      <SheetPresence>
        {isSearching && (
          <PlaceSearchSheet
            title={t('place.label')}
            initialText={field.value}
            onSelectPlace={setPlace}
            onSelectText={setFreeText}
            onClose={() => setIsSearching(false)}
          />
        )}
      </SheetPresence>
    </>
  );
}

import { MAX_JOURNEY_STOPS } from '@homeroll/common/limits';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Button, Text } from '@/components/atoms';
import { SectionHeading, SheetPresence } from '@/components/molecules';
import { useIsOffline } from '@/store';
import { addStop, moveStop, removeStop, setLegMode } from '../journeyEdits';
import { PlaceSearchSheet } from '../PlaceSearchSheet/PlaceSearchSheet';
import { StopRow } from '../StopRow/StopRow';
import { useStyles } from './styles';
import { SuggestionChip } from './SuggestionChip';

/** A drag near the edge of the ScrollView at `scrollRef` scrolls it. */
export function JourneyEditor({ album, scrollRef }) {
  const { t } = useTranslation('albumForm');
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { value: journey, onChange } = useController({ name: 'journey' }).field;
  const [isSearching, setIsSearching] = useState(false);
  const { stops, legModes } = journey;
  const isFull = stops.length >= MAX_JOURNEY_STOPS;

  function announcePosition({ name }, index) {
    AccessibilityInfo.announceForAccessibility(
      t('journey.position', { name, number: index + 1 }),
    );
  }

  function handleSelectPlace(place) {
    onChange(addStop(journey, place));
    setIsSearching(false);
    announcePosition(place, stops.length);
  }

  function handleMove(fromIndex, toIndex) {
    onChange(moveStop(journey, fromIndex, toIndex));
    announcePosition(stops[fromIndex], toIndex);
  }

  function renderStop({ item: stop, index }) {
    return (
      <StopRow
        stop={stop}
        index={index}
        nextStop={stops[index + 1]}
        mode={legModes[index]}
        onModeChange={mode => onChange(setLegMode(journey, index, mode))}
        onMove={toIndex => handleMove(index, toIndex)}
        onRemove={() => onChange(removeStop(journey, index))}
      />
    );
  }

  return (
    <View style={styles.editor}>
      <SectionHeading
        title={t('journey:title')}
        action={
          album?.photoCount > 0 && (
            <SuggestionChip
              albumId={album.id}
              hasStops={stops.length > 0}
              onChange={onChange}
            />
          )
        }
      />
      {stops.length === 0 ? (
        <Text color="textMuted" style={styles.hint}>
          {t('journey.hint')}
        </Text>
      ) : (
        <Sortable.Grid
          data={stops}
          renderItem={renderStop}
          customHandle
          scrollableRef={scrollRef}
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={1}
          activeItemShadowOpacity={0}
          onDragEnd={({ fromIndex, toIndex }) => handleMove(fromIndex, toIndex)}
        />
      )}
      <Button
        variant="dashed"
        icon={Plus}
        label={t('journey.addStop')}
        isDisabled={isOffline || isFull}
        onPress={() => setIsSearching(true)}
      />
      {isFull && (
        <Text variant="caption" color="textMuted">
          {t('journey.full', { maxCount: MAX_JOURNEY_STOPS })}
        </Text>
      )}
      <SheetPresence>
        {isSearching && (
          <PlaceSearchSheet
            title={t('journey.addStop')}
            onSelectPlace={handleSelectPlace}
            onClose={() => setIsSearching(false)}
          />
        )}
      </SheetPresence>
    </View>
  );
}

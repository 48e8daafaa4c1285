import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Tag } from '@/components/atoms';
import { SectionHeading } from '@/components/molecules';
import { formatJourneySummary } from '@/components/molecules/AlbumMap/describeJourney';
import { StopName } from '@/components/molecules/StopName/StopName';
import { useBottomInset } from '@/components/template';
import { LegRow } from './LegRow';
import { useStyles } from './styles';

export function Itinerary({ journey, selectedIndex, onSelect, style }) {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { stops, legs } = journey;

  return (
    <View style={style}>
      <ScrollView contentContainerStyle={{ paddingBottom: bottomInset }}>
        <View style={styles.content}>
          <SectionHeading
            title={t('title')}
            action={<Tag label={formatJourneySummary(t, journey)} />}
            style={styles.heading}
          />
          {stops.map((stop, index) => (
            <Fragment key={stop.id}>
              <Pressable
                role="button"
                aria-label={t('stop', { number: index + 1, name: stop.name })}
                accessibilityHint={t('stopHint')}
                accessibilityState={{ selected: index === selectedIndex }}
                onPress={() => onSelect(index)}
                style={({ pressed }) => [
                  styles.stop,
                  (pressed || index === selectedIndex) && styles.selected,
                ]}
              >
                <StopName stop={stop} index={index} />
              </Pressable>
              {index < legs.length && (
                <LegRow
                  mode={legs[index].mode}
                  from={stop}
                  to={stops[index + 1]}
                />
              )}
            </Fragment>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

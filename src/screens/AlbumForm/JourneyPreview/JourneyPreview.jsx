import { buildDraftRoute } from '@homeroll/common/journey/route';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { RouteMap } from '@/components/molecules/RouteMap/RouteMap';
import { useStyles } from './styles';

/** Draws the unsaved journey. Screen readers get it from the list of stops. */
export function JourneyPreview() {
  const styles = useStyles();
  const journey = useWatch({ name: 'journey' });
  const route = useMemo(() => buildDraftRoute(journey), [journey]);

  if (route.stops.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.frame}>
      <RouteMap route={route} style={styles.map} />
    </View>
  );
}

import { albumSchema } from '@homeroll/common/schemas/album';
import { createJourney } from './journeyEdits';

// The server validates the fields of a group against each other.
const FIELD_GROUPS = [
  ['title'],
  ['placeName', 'placeLat', 'placeLon'],
  ['startDate', 'endDate'],
  ['audience', 'memberIds'],
  ['journey'],
];

const NEW_ALBUM = {
  title: '',
  placeName: '',
  placeLat: null,
  placeLon: null,
  hasCustomDates: false,
  audience: 'everyone',
  memberIds: [],
  stops: [],
  legs: [],
};

export const albumFormSchema = albumSchema.refine(
  ({ audience, memberIds }) => audience !== 'members' || memberIds.length > 0,
  { path: ['memberIds'], error: 'must not be empty when audience is members' },
);

export function getFormValues(album = NEW_ALBUM) {
  const { title, placeName, placeLat, placeLon, audience, memberIds } = album;
  return {
    title,
    placeName,
    placeLat,
    placeLon,
    startDate: album.hasCustomDates ? album.startDate : null,
    endDate: album.hasCustomDates ? album.endDate : null,
    audience,
    memberIds,
    journey: createJourney({
      stops: album.stops,
      legModes: album.legs.map(leg => leg.mode),
    }),
  };
}

/**
 * Returns the groups of the parsed `fields` that differ from `initialValues`, so
 * that a form opened from the cache does not undo an edit from another device.
 */
export function getChangedFields(fields, initialValues) {
  const initialFields = albumSchema.parse(initialValues);
  const hasChanged = name =>
    JSON.stringify(fields[name]) !== JSON.stringify(initialFields[name]);

  return Object.fromEntries(
    FIELD_GROUPS.filter(names => names.some(hasChanged))
      .flat()
      .map(name => [name, fields[name]]),
  );
}

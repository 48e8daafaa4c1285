import { z } from 'zod';
import { MAX_PEOPLE_PER_PHOTO, MAX_PERSON_NAME_LENGTH } from '../limits.js';
import { createLineSchema, restrictYear } from './fields.js';

export const personNameSchema = createLineSchema({
  maxLength: MAX_PERSON_NAME_LENGTH,
});

/** Wall-clock time at the place of capture, with the UTC offset when known. */
export const takenAtSchema = restrictYear(
  z.iso.datetime({ local: true, offset: true }),
);

const peopleSchema = z.array(personNameSchema).max(MAX_PEOPLE_PER_PHOTO);

/**
 * `people` replaces the list. `addPeople` and `removePeople` edit it, and so
 * keep the names that another member added since the caller read the photo.
 */
export const photoChangesSchema = z
  .object({
    people: peopleSchema,
    addPeople: peopleSchema,
    removePeople: peopleSchema,
    takenAt: takenAtSchema.nullable(),
  })
  .partial();

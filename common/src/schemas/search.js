import { z } from 'zod';
import { MAX_SEARCH_QUERY_LENGTH } from '../limits.js';
import { createLineSchema } from './fields.js';

const filterTextSchema = createLineSchema({
  minLength: 0,
  maxLength: MAX_SEARCH_QUERY_LENGTH,
});

/** Query parameters of GET /search and GET /search/facets. */
export const searchFiltersSchema = z
  .object({
    q: filterTextSchema,
    place: filterTextSchema,
    year: z.coerce.number().int().min(1).max(9999),
    camera: filterTextSchema,
    person: filterTextSchema,
    hasAlbum: z.stringbool(),
  })
  .partial();

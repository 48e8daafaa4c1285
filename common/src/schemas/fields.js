import { z } from 'zod';
import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  MAX_YEAR,
  MIN_YEAR,
} from '../limits.js';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});

/** Returns `text` as one trimmed line in NFC, with single spaces. */
export function normalizeLine(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function createLineSchema({ minLength = 1, maxLength }) {
  return z
    .string()
    .overwrite(normalizeLine)
    .min(minLength)
    .max(maxLength)
    .regex(
      /^[^\p{Cc}\p{Cs}]*$/u,
      'Invalid input: contains a control character or a lone surrogate',
    );
}

/** Adds the supported range of years to a schema of ISO 8601 strings. */
export function restrictYear(schema) {
  return schema.refine(text => {
    const year = Number(text.slice(0, 4));
    return year >= MIN_YEAR && year <= MAX_YEAR;
  }, `Invalid input: expected a year from ${MIN_YEAR} to ${MAX_YEAR}`);
}

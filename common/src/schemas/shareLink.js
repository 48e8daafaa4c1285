import { z } from 'zod';
import {
  MAX_SHARE_LINK_LIFETIME_MS,
  MIN_SHARE_LINK_LIFETIME_MS,
} from '../limits.js';
import { newPasswordSchema } from './account.js';

// The client computes expiresAt from its own clock, before the request travels.
const CLOCK_TOLERANCE_MS = 30 * 1000;

function getLifetimeMs(expiresAt) {
  return Date.parse(expiresAt) - Date.now();
}

export const shareLinkSchema = z.object({
  // The password reaches guests in a message, which hides surrounding spaces.
  password: z.string().trim().pipe(newPasswordSchema),
  expiresAt: z.iso
    .datetime({ offset: true, abort: true })
    .refine(
      expiresAt =>
        getLifetimeMs(expiresAt) >=
        MIN_SHARE_LINK_LIFETIME_MS - CLOCK_TOLERANCE_MS,
      'must be at least 1 hour ahead',
    )
    .refine(
      expiresAt => getLifetimeMs(expiresAt) <= MAX_SHARE_LINK_LIFETIME_MS,
      'must be at most 1 year ahead',
    ),
});

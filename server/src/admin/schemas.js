import { MAX_SITE_NAME_LENGTH } from '@homeroll/common/limits';
import {
  displayNameSchema,
  newPasswordSchema,
  usernameSchema,
} from '@homeroll/common/schemas/account';
import { createLineSchema } from '@homeroll/common/schemas/fields';
import { z } from 'zod';
import { checkboxSchema } from './forms.js';

const MAX_SSO_SETTING_LENGTH = 1000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export const siteSchema = z.object({
  siteName: createLineSchema({ maxLength: MAX_SITE_NAME_LENGTH }),
});

export const namesSchema = z.object({
  displayName: displayNameSchema,
  username: usernameSchema,
});

export const passwordSchema = z.object({ password: newPasswordSchema });

export const profileSchema = namesSchema.extend({ isAdmin: checkboxSchema });

export const newMemberSchema = profileSchema.extend(passwordSchema.shape);

export const setupSchema = z.object({
  ...siteSchema.shape,
  ...namesSchema.shape,
  ...passwordSchema.shape,
});

function isSecureUrl(text) {
  const url = URL.parse(text);
  return (
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname))
  );
}

export const ssoSettingsSchema = z.object({
  issuerUrl: createLineSchema({ maxLength: MAX_SSO_SETTING_LENGTH }).refine(
    isSecureUrl,
    'Enter an address that starts with https://',
  ),
  clientId: createLineSchema({ maxLength: MAX_SSO_SETTING_LENGTH }),
  clientSecret: z.string().trim().max(MAX_SSO_SETTING_LENGTH).default(''),
  isEnabled: checkboxSchema,
});

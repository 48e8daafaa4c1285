import { z } from 'zod';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_USERNAME_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits.js';
import { createLineSchema } from './fields.js';

export const usernameSchema = createLineSchema({
  maxLength: MAX_USERNAME_LENGTH,
}).toLowerCase();

export const displayNameSchema = createLineSchema({
  maxLength: MAX_DISPLAY_NAME_LENGTH,
});

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

const enteredPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const loginSchema = z.object({
  username: usernameSchema,
  password: enteredPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: newPasswordSchema,
});

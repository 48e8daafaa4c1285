import { z } from 'zod';
import { FORM_ERRORS } from './messages.js';

/** An HTML checkbox is sent only while it is checked. */
export const checkboxSchema = z.string().optional().transform(Boolean);

/** A refused submission. `code` is a key of FORM_ERRORS. */
export class FormError extends Error {
  name = 'FormError';

  constructor(code) {
    super(`Form submission refused with ${code}`);
    this.code = code;
  }
}

function getIssueMessage({ code, message, minimum, maximum }) {
  if (code === 'custom') {
    return message;
  }
  if (code === 'too_big') {
    return `Use at most ${maximum} characters.`;
  }
  if (code === 'invalid_format') {
    return 'This contains a character that can’t be used.';
  }
  return minimum > 1 ? `Use at least ${minimum} characters.` : 'Fill this in.';
}

/**
 * Calls `submit` with the request's body parsed by `schema`. If the body is
 * invalid or `submit` throws an error in FORM_ERRORS, calls
 * `renderForm({ values, errors, notice })` instead; `values` omits `password`.
 */
export async function handleForm(
  reply,
  { schema = z.object(), submit, renderForm },
) {
  const { body = {} } = reply.request;
  const { password, ...values } = body;

  const { data: fields, error: validationError } = schema.safeParse(body);
  if (validationError) {
    const errors = {};
    for (const issue of validationError.issues) {
      errors[issue.path[0]] ??= getIssueMessage(issue);
    }
    reply.code(400);
    return renderForm({ values, errors });
  }

  try {
    return await submit(fields);
  } catch (error) {
    if (!Object.hasOwn(FORM_ERRORS, error.code)) {
      throw error;
    }
    const { statusCode, ...feedback } = FORM_ERRORS[error.code];
    reply.code(statusCode).headers(error.headers ?? {});
    return renderForm({ values, ...feedback });
  }
}

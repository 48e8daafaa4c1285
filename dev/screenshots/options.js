import path from 'node:path';
import { parseArgs } from 'node:util';
import { VARIANTS } from '../../test/support/variants.js';
import { SetupError } from '../../server/src/SetupError.js';

function parseChoices(optionName, texts, allowedValues) {
  const values = texts.flatMap(text => text.split(','));
  const unknownValue = values.find(value => !allowedValues.includes(value));
  if (unknownValue !== undefined) {
    throw new SetupError(
      `--${optionName} ${unknownValue} is not one of ${allowedValues.join(', ')}.`,
    );
  }
  return values;
}

export function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', multiple: true, default: ['phone,tablet'] },
      scheme: { type: 'string', multiple: true, default: ['light,dark'] },
      language: { type: 'string', default: 'en-GB' },
      output: { type: 'string', default: 'screenshots' },
      'contact-sheet': { type: 'boolean', default: false },
    },
  });
  return {
    filters: positionals,
    variantNames: parseChoices(
      'variant',
      values.variant,
      Object.keys(VARIANTS),
    ),
    schemes: parseChoices('scheme', values.scheme, ['light', 'dark']),
    language: values.language,
    outputDirectory: path.resolve(values.output),
    hasContactSheet: values['contact-sheet'],
  };
}

import { parseSync, types } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { listEntries, PLURAL_SUFFIX } from '../../test/jest/translations';
import { resources } from './index';

const SOURCE_DIRECTORY = path.dirname(__dirname);

// translations.test.js checks that every language has the English keys.
const DEFINED_KEYS = Object.entries(resources.en).flatMap(([namespace, tree]) =>
  listEntries(tree, `${namespace}:`).map(([key]) =>
    key.replace(PLURAL_SUFFIX, ''),
  ),
);

/** Lists the keys that `node` can evaluate to, with `*` for a computed part. */
function listKeys(node) {
  switch (node.type) {
    case 'StringLiteral':
      return [node.value];
    case 'TemplateLiteral':
      return [node.quasis.map(quasi => quasi.value.raw).join('*')];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listKeys);
    case 'ArrayExpression':
      return node.elements.flatMap(listKeys);
    default:
      return [];
  }
}

/** Lists the keys of `t(key)` and `i18nKey={key}` in `code`, with namespaces. */
function listUsedKeys(code) {
  const keys = [];
  const options = { configFile: false, parserOpts: { plugins: ['jsx'] } };
  types.traverseFast(parseSync(code, options), ({ callee, name, ...node }) => {
    if ((callee?.property ?? callee)?.name === 't') {
      keys.push(...listKeys(node.arguments[0]));
    } else if (name?.name === 'i18nKey') {
      keys.push(...listKeys(node.value.expression ?? node.value));
    }
  });
  // A module that receives `t` as an argument may get that of any namespace.
  const namespace = code.match(/useTranslation\('(\w+)'\)/)?.[1] ?? '*';
  return keys.map(key => (key.includes(':') ? key : `${namespace}:${key}`));
}

function isDefined(key) {
  const pattern = key.replaceAll('.', '\\.').replaceAll('*', '.+');
  const keyPattern = new RegExp(`^${pattern}$`);
  return DEFINED_KEYS.some(definedKey => keyPattern.test(definedKey));
}

function listUndefinedKeys(code) {
  return listUsedKeys(code).filter(key => !isDefined(key));
}

test.each([
  ["t('cancel')", []],
  ["t('missing')", ['common:missing']],
  ["i18n.t(isNew ? 'share:title' : 'share:cancel')", ['share:cancel']],
  ['t(`missing.${name}`)', ['common:missing.*']],
  ['<Trans i18nKey="missing" />', ['common:missing']],
])('finds the undefined keys of %s', (expression, expectedKeys) => {
  const code = `useTranslation('common'); ${expression}`;

  expect(listUndefinedKeys(code)).toEqual(expectedKeys);
});

test('every key that the source names is defined', () => {
  const undefinedKeys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /(?<!\.test)\.jsx?$/.test(fileName))
    .map(fileName =>
      readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .filter(code => /\bt\(|i18nKey/.test(code))
    .flatMap(listUndefinedKeys);

  expect(undefinedKeys).toEqual([]);
});

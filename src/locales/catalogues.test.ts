import * as en from './en';
import * as fr from './fr';
import openApi from '../../server/openapi.json';

function flattenCatalogue(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(catalogue) {
  return Object.fromEntries(
    flattenCatalogue(catalogue).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

function findMissingKeys(keys, catalogue) {
  const knownKeys = flattenCatalogue(catalogue).map(([key]) => key.replace(/_other$/, ''));
  return keys.filter((key) => !knownKeys.includes(key));
}

const { schemas } = openApi.components;

test('French has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

test('French has no breaking space beside double punctuation', () => {
  expect(flattenCatalogue(fr).filter(([, text]) => / [?!:;»]|« /.test(text))).toEqual([]);
});

test('every error code of the API has a text', () => {
  expect(findMissingKeys(schemas.Problem.properties.code.enum, en.errors)).toEqual([]);
});

test('every audit action of the API has a text', () => {
  expect(findMissingKeys(schemas.AuditAction.enum, en.audit)).toEqual([]);
});

describe.each([
  ['English', en],
  ['French', fr],
])('in %s', (_, catalogue) => {
  test('every permission of the API has a label', () => {
    expect(findMissingKeys(schemas.Permission.enum, catalogue.permissions.labels)).toEqual([]);
  });

  test('every audit subject of the API has a filter label', () => {
    const subjectTypes = schemas.AuditAction.enum.map((action) => action.split('.')[0]);

    expect(findMissingKeys(subjectTypes, catalogue.auditLog.subjects)).toEqual([]);
  });
});

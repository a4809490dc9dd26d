import { de } from './de';
import { en } from './en';

function listPlaceholdersByKey(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [
          [
            prefix + key,
            [...new Set(value.match(/{{\w+}}/g))].filter(name => name !== '{{count}}').sort(),
          ],
        ]
      : listPlaceholdersByKey(value, `${prefix}${key}.`),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(Object.fromEntries(listPlaceholdersByKey(de))).toEqual(
    Object.fromEntries(listPlaceholdersByKey(en)),
  );
});

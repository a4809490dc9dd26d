import { mergeEdits } from './mergeEdits';

const BASE = { name: 'Praxis Roth', phone: '0461 1', days: [1, 2] };

test('edits of different fields are both kept', () => {
  const result = mergeEdits(BASE, { ...BASE, name: 'Praxis Nord' }, { ...BASE, days: [1] });

  expect(result).toEqual({
    values: { name: 'Praxis Nord', phone: '0461 1', days: [1] },
    changedFields: ['days'],
    conflictingFields: [],
  });
});

test("a field that both changed keeps the draft's value and is reported", () => {
  const result = mergeEdits(BASE, { ...BASE, phone: '0461 2' }, { ...BASE, phone: '0461 3' });

  expect(result).toMatchObject({ values: { phone: '0461 2' }, conflictingFields: ['phone'] });
});

test('the same edit on both sides is no conflict', () => {
  const result = mergeEdits(BASE, { ...BASE, days: [3] }, { ...BASE, days: [3] });

  expect(result).toMatchObject({ changedFields: [], conflictingFields: [] });
});

import { createSearchText, matchesQuery } from './noteSearch';

const searchText = createSearchText('Rückenschmerzen, linker Fuß (50%)');

test.each(['', 'RÜCKEN', 'ruecken', 'rucken', 'schmerz', 'fuss rücken ', '(50%)'])(
  'finds the note with "%s"',
  query => {
    expect(matchesQuery(searchText, query)).toBe(true);
  },
);

test.each(['knie', 'rücken knie', '.*'])('does not find the note with "%s"', query => {
  expect(matchesQuery(searchText, query)).toBe(false);
});

import { buildAbsence, buildPractice } from '../../../../dev/testing/practiceFactories';
import { findCoverGap } from './coverGap';

const EVENING = new Date('2027-01-11T20:00:00+01:00');

test.each([
  ['0221 4710002', '0221 4710002'],
  [null, '116 117'],
])('with an absent cover and the on-call number %s, %s is offered', (onCallPhone, expected) => {
  const absence = buildAbsence({ cover: buildPractice({ absences: [buildAbsence()] }) });

  const gap = findCoverGap(buildPractice({ onCallPhone }), absence, EVENING);

  expect(gap).toEqual({ cause: 'coverAbsent', phoneNumber: expected });
});

test('a cover that is only outside its hours is no gap', () => {
  const absence = buildAbsence({ cover: buildPractice() });

  expect(findCoverGap(buildPractice(), absence, EVENING)).toBeNull();
});

test.each([
  ['doctor', 'noCover'],
  ['selfhelp', undefined],
] as const)('without a cover, the gap of kind %s is %s', (kind, expected) => {
  expect(findCoverGap(buildPractice({ kind }), buildAbsence(), EVENING)?.cause).toBe(expected);
});

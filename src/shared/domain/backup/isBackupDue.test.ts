import { isBackupDue } from './isBackupDue';

test.each([
  [9, null, '2027-01-30', false],
  [10, null, '2027-01-30', true],
  [3, null, '2026-12-31', true],
  [0, null, '2026-12-31', false],
  [50, '2026-06-01', null, false],
  [50, '2026-06-01', '2027-01-01', false],
  [50, '2026-06-01', '2026-12-31', true],
])(
  'with %d records, a backup on %p and changes since %p, a backup is due on 31 January: %p',
  (recordCount, lastBackupAt, changedSince, expected) => {
    const status = { recordCount, lastBackupAt, changedSince };

    expect(isBackupDue(status, new Date('2027-01-31'))).toBe(expected);
  },
);

import { setUpDiary } from '../../../../dev/testing/diaryStore';
import { buildMedication } from '../../../../dev/testing/recordFactories';
import { markDoses } from './doseThunks';
import { selectTodayDoses } from './selectors';

const TODAY = '2027-01-11';
const medication = buildMedication({ doseTimes: ['08:00', '19:00'] });

function markMorningDose(store, status) {
  return store.dispatch(markDoses(selectTodayDoses(store.getState(), TODAY).slice(0, 1), status));
}

function listStatuses(store, date = TODAY) {
  return selectTodayDoses(store.getState(), date).map(dose => dose.status);
}

test.each(['skipped', 'unmarked'])('a taken dose can be changed to %s', async status => {
  const { store } = await setUpDiary({ medications: [medication] });
  await markMorningDose(store, 'taken');

  await markMorningDose(store, status);

  expect(listStatuses(store)).toEqual([status, 'unmarked']);
});

test("a mark does not apply to the next day's dose", async () => {
  const { store } = await setUpDiary({ medications: [medication] });

  await markMorningDose(store, 'taken');

  expect(listStatuses(store, '2027-01-12')).toEqual(['unmarked', 'unmarked']);
});

import { setUpDiary } from '../../../../dev/testing/diaryStore';
import { createErrorReply, dropConnection, mockApi } from '../../../../dev/testing/mockApi';
import {
  buildMedication,
  buildProfile,
  TEST_PROFILE_ID,
} from '../../../../dev/testing/recordFactories';
import { selectRecords } from '../diary/selectors';
import { applyRequestStatus, markRefillsRequested, reconcileRefillRequests } from './refillThunks';

const medication = buildMedication({
  doseTimes: ['20:00'],
  stock: { units: 3, countedAt: '2027-01-11T08:00:00.000Z' },
});

async function createStoreWithRequest() {
  const { store } = await setUpDiary({ medications: [medication] });
  await store.dispatch(markRefillsRequested('request-1', TEST_PROFILE_ID, ['Ramipril 5 mg']));
  return store;
}

function listRequestedIds(store) {
  return selectRecords(store.getState(), 'medications')
    .filter(record => record.refillRequestedAt !== null)
    .map(record => record.id);
}

test('a prescription request marks only the named medication of its profile', async () => {
  const { store } = await setUpDiary({
    profiles: [buildProfile({ id: TEST_PROFILE_ID }), buildProfile({ id: 'leo' })],
    medications: [
      medication,
      buildMedication({ dose: '10 mg' }),
      buildMedication({ profileId: 'leo' }),
    ],
  });

  await store.dispatch(markRefillsRequested('request-1', TEST_PROFILE_ID, ['Ramipril 5 mg']));

  expect(listRequestedIds(store)).toEqual([medication.id]);
});

test.each([
  { id: 'request-1', status: 'declined', expectedCount: 0 },
  { id: 'request-1', status: 'withdrawn', expectedCount: 0 },
  { id: 'request-1', status: 'accepted', expectedCount: 1 },
  { id: 'request-2', status: 'declined', expectedCount: 1 },
])('$id becoming $status leaves $expectedCount marked', async ({ id, status, expectedCount }) => {
  const store = await createStoreWithRequest();

  await store.dispatch(applyRequestStatus({ id, status }));

  expect(listRequestedIds(store)).toHaveLength(expectedCount);
});

test('reconciling clears the mark of a request that was declined while offline', async () => {
  mockApi({
    'GET /requests/request-1': () => ({
      status: 200,
      data: { id: 'request-1', status: 'declined' },
    }),
  });
  const store = await createStoreWithRequest();

  await store.dispatch(reconcileRefillRequests());

  expect(listRequestedIds(store)).toEqual([]);
});

test('reconciling clears the mark of a request that the server has deleted', async () => {
  mockApi({ 'GET /requests/request-1': () => createErrorReply(404, 'not_found') });
  const store = await createStoreWithRequest();

  await store.dispatch(reconcileRefillRequests());

  expect(listRequestedIds(store)).toEqual([]);
});

test('reconciling keeps the mark while the server is unreachable', async () => {
  mockApi({ 'GET /requests/request-1': dropConnection });
  const store = await createStoreWithRequest();

  await Promise.allSettled([store.dispatch(reconcileRefillRequests())]);

  expect(listRequestedIds(store)).toEqual([medication.id]);
});

import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import {
  createErrorReply,
  createPageReply,
  dropConnection,
  mockApi,
} from '../../../../dev/testing/mockApi';
import { startSignedInStore } from '../../../../dev/testing/receptionFactories';
import { buildProvider } from '../../../../dev/testing/recordFactories';
import { diaryUpdated } from '../diary/diarySlice';
import { deleteRecord } from '../diary/recordThunks';
import { newsConsentSet } from './accountSlice';
import { removeAllSubscriptions, setSubscription, syncSubscriptions } from './subscriptionThunks';

const providers = ['a', 'b'].map(id => buildProvider({ id, practiceId: id }));

async function createStore(hasConsent) {
  mockApi();
  const store = await startSignedInStore(createTestDevice().services, { providers });
  if (hasConsent !== null) {
    store.dispatch(newsConsentSet(hasConsent));
  }
  return store;
}

async function listSyncRoutes(store, handlers) {
  const calls = mockApi(handlers);
  await store.dispatch(syncSubscriptions());
  return calls.map(({ route }) => route);
}

test.each([null, false])('with the consent %s nothing is sent', async hasConsent => {
  const store = await createStore(hasConsent);

  expect(await listSyncRoutes(store)).toEqual([]);
});

test('with consent each saved practice is subscribed', async () => {
  const store = await createStore(true);

  expect(await listSyncRoutes(store)).toEqual([
    'PUT /me/subscriptions/a',
    'PUT /me/subscriptions/b',
  ]);
});

test('a practice that the user switched off stays off', async () => {
  const store = await createStore(true);
  await store.dispatch(setSubscription('a', false));

  expect(await listSyncRoutes(store)).toEqual(['PUT /me/subscriptions/b']);
});

test('removing a provider unsubscribes only its practice', async () => {
  const store = await createStore(true);
  await store.dispatch(syncSubscriptions());
  await store.dispatch(deleteRecord('providers', 'a'));

  expect(await listSyncRoutes(store)).toEqual(['DELETE /me/subscriptions/a']);
});

test('a subscription that failed is sent by the next sync', async () => {
  const store = await createStore(true);
  const failingSync = listSyncRoutes(store, { 'PUT /me/subscriptions/b': dropConnection });
  await expect(failingSync).rejects.toMatchObject({ kind: 'connection' });

  expect(await listSyncRoutes(store)).toEqual(['PUT /me/subscriptions/b']);
});

test('a practice that has left the directory does not block the others', async () => {
  const store = await createStore(true);
  const handlers = { 'PUT /me/subscriptions/a': () => createErrorReply(404, 'practice_not_found') };

  expect(await listSyncRoutes(store, handlers)).toContain('PUT /me/subscriptions/b');
});

test('an unreadable diary unsubscribes nothing', async () => {
  const store = await createStore(true);
  await store.dispatch(syncSubscriptions());
  store.dispatch(diaryUpdated({ status: 'failed', chunks: { providers: [] } }));

  expect(await listSyncRoutes(store)).toEqual([]);
});

test('removing all subscriptions includes those of an earlier session', async () => {
  const store = await createStore(false);
  const calls = mockApi({ 'GET /me/subscriptions': () => createPageReply([{ practiceId: 'c' }]) });

  await store.dispatch(removeAllSubscriptions());

  expect(calls.map(({ route }) => route)).toContain('DELETE /me/subscriptions/c');
});

import { AxiosError, type AxiosResponse } from 'axios';
import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { seedDiary, startStore } from '../../../../dev/testing/diaryStore';
import {
  buildNewsItem,
  buildPractice,
  MORNING_HOURS,
} from '../../../../dev/testing/practiceFactories';
import { buildNote, buildProvider } from '../../../../dev/testing/recordFactories';
import { apiClient } from '../../../services/api/apiClient';
import { diaryReplaced } from '../diary/diarySlice';
import { deleteRecord } from '../diary/recordThunks';
import { selectProviderName, selectProviders, selectRecords } from '../diary/selectors';
import { markNewsRead } from './practiceCacheSlice';
import {
  linkProvider,
  refreshSavedPractices,
  reorderProviders,
  savePractice,
} from './providerThunks';
import { refreshPractice } from './refreshPractice';
import { selectCachedPractice, selectPractice, selectRefreshError } from './selectors';

const practice = buildPractice({ news: [buildNewsItem()] });
const requestSpy = jest.spyOn(apiClient, 'request');

function mockFailure(status: number, data?: object) {
  const response = { status, data } as AxiosResponse;
  requestSpy.mockRejectedValue(new AxiosError('', undefined, undefined, undefined, response));
}

async function startWithCachedPractice() {
  const { services } = createTestDevice();
  const store = await startStore(services);
  requestSpy.mockResolvedValue({ data: practice });
  await store.dispatch(refreshPractice(practice.id));
  return { store, services };
}

describe('the cache', () => {
  test('is kept after a restart', async () => {
    const { store, services } = await startWithCachedPractice();
    await store.dispatch((_dispatch, _getState, context) => context.flushPersistedSlices());

    const restartedStore = await startStore(services);

    expect(selectPractice(restartedStore.getState(), practice.id)).toEqual(practice);
  });

  test.each([503, 404])('is kept when a proxy answers %i', async status => {
    const { store } = await startWithCachedPractice();
    mockFailure(status);

    await store.dispatch(refreshPractice(practice.id));

    expect(selectPractice(store.getState(), practice.id)).toEqual(practice);
    expect(selectRefreshError(store.getState(), practice.id)).toMatchObject({ kind: 'server' });
  });

  test('marks a practice that has left the directory', async () => {
    const { store } = await startWithCachedPractice();
    mockFailure(404, { code: 'practice_not_found' });

    await store.dispatch(refreshPractice(practice.id));

    expect(selectCachedPractice(store.getState(), practice.id)).toMatchObject({
      isRemoved: true,
      practice,
    });
  });

  test('ignores a response that arrives after a newer one', async () => {
    const { store } = await startWithCachedPractice();
    let resolveSlowRequest!: (response: unknown) => void;
    requestSpy.mockReturnValueOnce(new Promise(resolve => (resolveSlowRequest = resolve)));
    requestSpy.mockResolvedValueOnce({ data: { ...practice, name: 'Newer' } });
    const slowRefresh = store.dispatch(refreshPractice(practice.id));
    await store.dispatch(refreshPractice(practice.id));

    resolveSlowRequest({ data: practice });
    await slowRefresh;

    expect(selectPractice(store.getState(), practice.id)?.name).toBe('Newer');
  });

  test('keeps the news read across a refresh', async () => {
    const { store } = await startWithCachedPractice();
    store.dispatch(markNewsRead(practice.id));

    await store.dispatch(refreshPractice(practice.id));

    const cached = selectCachedPractice(store.getState(), practice.id);
    expect(cached?.newsReadUntil).toBe(practice.news[0]?.publishedAt);
  });

  test('is cleared when the diary is replaced', async () => {
    const { store } = await startWithCachedPractice();

    store.dispatch(diaryReplaced());

    expect(selectPractice(store.getState(), practice.id)).toBeNull();
  });
});

describe('saved providers', () => {
  test('saving a practice twice at once adds one provider', async () => {
    const { store } = await startWithCachedPractice();

    await Promise.all([
      store.dispatch(savePractice(practice)),
      store.dispatch(savePractice(practice)),
    ]);

    expect(selectProviders(store.getState())).toHaveLength(1);
  });

  test('the saved copy follows a renamed practice', async () => {
    const { store } = await startWithCachedPractice();
    await store.dispatch(savePractice(practice));
    requestSpy.mockResolvedValue({ data: { ...practice, name: 'Praxis am Dom' } });

    await store.dispatch(refreshSavedPractices([practice.id]));

    expect(selectProviders(store.getState())).toMatchObject([{ name: 'Praxis am Dom' }]);
  });

  test('linking keeps the id and the notes', async () => {
    const { store } = await startWithCachedPractice();
    const manual = buildProvider({ notes: 'Second floor', hours: MORNING_HOURS });
    await seedDiary(store, { providers: [manual] });

    await store.dispatch(linkProvider(manual.id, practice));

    expect(selectProviders(store.getState())).toMatchObject([
      { id: manual.id, notes: 'Second floor', practiceId: practice.id, name: practice.name },
    ]);
  });

  test('removing a provider keeps the diary records that name it', async () => {
    const { store } = await startWithCachedPractice();
    const provider = buildProvider();
    await seedDiary(store, {
      providers: [provider],
      notes: [buildNote({ providerId: provider.id })],
    });

    await store.dispatch(deleteRecord('providers', provider.id));

    const state = store.getState();
    expect(selectRecords(state, 'notes').map(note => selectProviderName(state, note))).toEqual([
      provider.name,
    ]);
  });

  test('a new order is kept after a restart', async () => {
    const { store, services } = await startWithCachedPractice();
    const providers = ['a', 'b', 'c'].map((id, sortOrder) => buildProvider({ id, sortOrder }));
    await seedDiary(store, { providers });

    await store.dispatch(reorderProviders(['c', 'a', 'b']));

    const restartedStore = await startStore(services);
    expect(selectProviders(restartedStore.getState()).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
  });
});

import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { seedDiary, startStore, flushSlices } from '../../../../dev/testing/diaryStore';
import { createErrorReply, mockApi } from '../../../../dev/testing/mockApi';
import {
  buildNewsItem,
  buildPractice,
  MORNING_HOURS,
} from '../../../../dev/testing/practiceFactories';
import { buildProvider } from '../../../../dev/testing/recordFactories';
import { diaryReplaced } from '../diary/diarySlice';
import { selectProviders } from '../diary/selectors';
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
const PRACTICE_ROUTE = `GET /practices/${practice.id}`;

function mockPracticeReply(reply) {
  mockApi({ [PRACTICE_ROUTE]: () => reply });
}

async function startWithCachedPractice() {
  const { services } = createTestDevice();
  const store = await startStore(services);
  mockPracticeReply({ status: 200, data: practice });
  await store.dispatch(refreshPractice(practice.id));
  return { store, services };
}

describe('the cache', () => {
  test('is kept after a restart', async () => {
    const { store, services } = await startWithCachedPractice();
    await flushSlices(store);

    const restartedStore = await startStore(services);

    expect(selectPractice(restartedStore.getState(), practice.id)).toEqual(practice);
  });

  test.each([503, 404])('is kept when a proxy answers %i', async status => {
    const { store } = await startWithCachedPractice();
    mockPracticeReply({ status });

    await store.dispatch(refreshPractice(practice.id));

    expect(selectPractice(store.getState(), practice.id)).toEqual(practice);
    expect(selectRefreshError(store.getState(), practice.id)).toMatchObject({ kind: 'server' });
  });

  test('marks a practice that has left the directory', async () => {
    const { store } = await startWithCachedPractice();
    mockPracticeReply(createErrorReply(404, 'practice_not_found'));

    await store.dispatch(refreshPractice(practice.id));

    expect(selectCachedPractice(store.getState(), practice.id)).toMatchObject({
      isRemoved: true,
      practice,
    });
  });

  test('ignores a response that arrives after a newer one', async () => {
    const { store } = await startWithCachedPractice();
    mockApi({
      [PRACTICE_ROUTE]: async () => {
        mockPracticeReply({ status: 200, data: { ...practice, name: 'Newer' } });
        await store.dispatch(refreshPractice(practice.id));
        return { status: 200, data: practice };
      },
    });

    await store.dispatch(refreshPractice(practice.id));

    expect(selectPractice(store.getState(), practice.id)?.name).toBe('Newer');
  });

  test('keeps the read marker of the news across a refresh', async () => {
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
    mockPracticeReply({ status: 200, data: { ...practice, name: 'Praxis am Dom' } });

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

  test('a new order is kept after a restart', async () => {
    const { store, services } = await startWithCachedPractice();
    const providers = ['a', 'b', 'c'].map((id, sortOrder) => buildProvider({ id, sortOrder }));
    await seedDiary(store, { providers });

    await store.dispatch(reorderProviders(['c', 'a', 'b']));

    const restartedStore = await startStore(services);
    expect(selectProviders(restartedStore.getState()).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
  });
});

import { getPractice } from '../../src/services/api/generated/api';
import {
  refreshSavedPractices,
  savePractice,
} from '../../src/shared/redux/practices/providerThunks';
import type { AppStore } from '../../src/shared/redux/store';

/** From server/dev/demo_practices.toml: a GP, a paediatrician, a physiotherapist and an insurer. */
const DEMO_PRACTICE_IDS = ['01', '02', '04', '05'].map(
  suffix => `00000000-0000-4000-8000-0000000000${suffix}`,
);

export async function saveDemoPractices(store: AppStore): Promise<void> {
  for (const practiceId of DEMO_PRACTICE_IDS) {
    await store.dispatch(savePractice(await getPractice(practiceId)));
  }
  await store.dispatch(refreshSavedPractices(DEMO_PRACTICE_IDS));
}

import { useGetPracticeProfile } from '../../../services/api/generated/api';
import type { PracticeFeature } from '../../../shared/domain/console/profileSchema';
import { usePracticeId } from './usePracticeId';

/** False while the profile loads, and without a `feature`. */
export function useIsFeatureOff(feature: PracticeFeature | undefined): boolean {
  const { data: profile } = useGetPracticeProfile(usePracticeId());
  return feature !== undefined && profile?.features[feature] === false;
}

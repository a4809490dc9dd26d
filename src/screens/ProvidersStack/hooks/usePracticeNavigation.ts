import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '../../../routes/rootStack';

/** Pushes the detail screen even from a detail screen, where `navigate` would replace its params. */
export function usePracticeNavigation(): (practiceId: string) => void {
  const navigation = useNavigation<ScreenProps<'ProviderDetail'>['navigation']>();
  return practiceId => navigation.push('ProviderDetail', { practiceId });
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/common/Icon';
import { useContactActions } from '../../../hooks/useContactActions';
import { formatAddress, type Provider } from '../../../shared/domain/practice/provider';

export interface DetailAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isPrimary?: boolean;
  needsConnection?: boolean;
}

/** Returns the actions that the provider's details and the practice's features allow. */
export function useDetailActions({ details, practice }: Provider): DetailAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhone, openRoute } = useContactActions();
  const address = formatAddress(details);
  const actions: DetailAction[] = [];

  if (details.phone !== '') {
    const onPress = (): void => callPhone(details.phone);
    actions.push({ label: t('common.call'), icon: 'call', isPrimary: true, onPress });
  }
  if (address !== '') {
    actions.push({ label: t('common.route'), icon: 'navigate', onPress: () => openRoute(address) });
  }
  if (practice === null) {
    return actions;
  }

  const params = { practiceId: practice.id };
  if (practice.features.forms) {
    actions.push({
      label: t('providers.actions.forms'),
      icon: 'document-text',
      onPress: () => navigation.navigate('PracticeForms', params),
    });
  }
  if (practice.features.requests) {
    actions.push({
      label: t('providers.actions.request'),
      icon: 'chatbubble-ellipses',
      needsConnection: true,
      onPress: () => navigation.navigate('NewRequest', params),
    });
  }
  if (practice.features.booking) {
    actions.push({
      label: t('providers.actions.book'),
      icon: 'calendar',
      needsConnection: true,
      onPress: () => navigation.navigate('BookAppointment', params),
    });
  }
  if (practice.features.feedback) {
    actions.push({
      label: t('providers.actions.feedback'),
      icon: 'star',
      needsConnection: true,
      onPress: () => navigation.navigate('PracticeFeedback', params),
    });
  }
  return actions;
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/common/ListCard';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useSavedProviders } from '../../../hooks/useSavedProviders';
import { selectIsEmergencyCardHidden } from '../../../shared/redux/appLock/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { OpenPracticeRow } from './OpenPracticeRow';

const KINDS_WITHOUT_TREATMENT = ['insurer', 'selfhelp'];

/** Computed from the cache, so it needs neither a connection nor a location. */
export function OpenSavedProviders(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHidden = useAppSelector(selectIsEmergencyCardHidden);
  const openProviders = useSavedProviders().filter(
    ({ status, details }) =>
      status.state === 'open' && !KINDS_WITHOUT_TREATMENT.includes(details.kind),
  );
  if (isHidden || openProviders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('emergency.open.savedTitle')} />
      <ListCard>
        {openProviders.map(({ id, details, status }) => (
          <OpenPracticeRow
            key={id}
            details={details}
            status={status}
            onPress={() => navigation.navigate('ProviderDetail', { providerId: id })}
          />
        ))}
      </ListCard>
    </>
  );
}

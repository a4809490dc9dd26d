import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useContactActions } from '../../../hooks/useContactActions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useSavedProviders } from '../../../hooks/useSavedProviders';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import type { Medication } from '../../../shared/domain/diary/medication';
import { listMedicationIdsToRequest } from '../../../shared/domain/doses/refill';
import { selectRefills } from '../../../shared/redux/doses/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { ChoosePrescriberButton } from './ChoosePrescriberButton';

/** Offers the shortest way to a prescription that the prescriber and the connection allow. */
export function RefillButton({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { callPhone } = useContactActions();
  const today = getLocalDate(useNow());
  const refills = useAppSelector(state => selectRefills(state, today));
  const prescriber = useSavedProviders().find(({ id }) => id === medication.providerId);
  const { id: medicationId, profileId } = medication;

  if (prescriber === undefined) {
    return <ChoosePrescriberButton medicationId={medicationId} />;
  }
  const { id: providerId, practice, details } = prescriber;
  if (practice?.features.requests && (isOnline || details.phone === '')) {
    const openRequest = (): void =>
      navigation.navigate('NewRequest', {
        practiceId: practice.id,
        type: 'prescription',
        profileId,
        medicationIds: listMedicationIdsToRequest(medication, refills, today),
      });
    const label = t(isOnline ? 'daily.refill.request' : 'common.noConnection');
    return <Button label={label} disabled={!isOnline} onPress={openRequest} />;
  }
  if (details.phone === '') {
    const openProvider = (): void => navigation.navigate('ProviderDetail', { providerId });
    return <Button label={t('daily.refill.showPrescriber')} onPress={openProvider} />;
  }
  return (
    <Button
      label={t('common.call')}
      accessibilityLabel={t('common.callName', { name: details.name })}
      icon="call"
      onPress={() => callPhone(details.phone)}
    />
  );
}

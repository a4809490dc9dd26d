import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { EmergencyCallButtons } from '../../components/Emergency/EmergencyCallButtons';
import { HELPLINES, POISON_CENTRES } from '../../shared/domain/emergencyNumbers';
import { PhoneNumberRow } from './components/PhoneNumberRow';

export function EmergencyNumbersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('emergency.numbers.title')}>
      <EmergencyCallButtons />
      <ListCard>
        {HELPLINES.map(({ id, phoneNumber }) => (
          <PhoneNumberRow
            key={id}
            name={t(`emergency.numbers.${id}.name`)}
            description={t(`emergency.numbers.${id}.description`)}
            phoneNumber={phoneNumber}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('emergency.numbers.poisonCentres')} />
      <ListCard>
        {POISON_CENTRES.map(({ town, phoneNumber, states }) => (
          <PhoneNumberRow
            key={town}
            name={t('emergency.numbers.poisonCentre', { town })}
            description={states.map(state => t(`providers.states.${state}`)).join(', ')}
            phoneNumber={phoneNumber}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

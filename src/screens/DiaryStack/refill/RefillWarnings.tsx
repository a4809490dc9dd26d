import type { ReactElement } from 'react';
import { useNow } from '../../../hooks/useNow';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { selectRefills } from '../../../shared/redux/doses/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { RefillCard } from './RefillCard';

interface RefillWarningsProps {
  profileId: string;
  /** Limits the warnings to one medication, on its own screen. */
  medicationId?: string;
}

export function RefillWarnings({ profileId, medicationId }: RefillWarningsProps): ReactElement {
  const today = getLocalDate(useNow());
  const refills = useAppSelector(state => selectRefills(state, today)).filter(
    ({ medication, warningDate }) =>
      warningDate <= today &&
      (medicationId ? medication.id === medicationId : medication.profileId === profileId),
  );
  return (
    <>
      {refills.map(refill => (
        <RefillCard
          key={refill.medication.id}
          refill={refill}
          today={today}
          hasNewPackButton={!medicationId}
        />
      ))}
    </>
  );
}

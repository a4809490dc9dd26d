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
  /** Shown if no warning is due. */
  placeholder?: ReactElement;
}

export function RefillWarnings({
  profileId,
  medicationId,
  placeholder,
}: RefillWarningsProps): ReactElement {
  const today = getLocalDate(useNow());
  const refills = useAppSelector(state => selectRefills(state, today)).filter(
    ({ medication, warningDate }) =>
      warningDate <= today &&
      (medicationId ? medication.id === medicationId : medication.profileId === profileId),
  );
  return (
    <>
      {refills.length === 0 && placeholder}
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

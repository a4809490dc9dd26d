import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { useFormatter } from '../../../hooks/useFormatter';
import { useListSpecialties } from '../../../services/api/generated/api';

interface SpecialtyFilterProps {
  value: string | undefined;
  onChange: (specialtyId: string | undefined) => void;
}

/** The catalogue lists the specialties that are most needed in an emergency first. */
export function SpecialtyFilter({ value, onChange }: SpecialtyFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { data } = useListSpecialties({
    // The filter has no error state, so a failed call is repeated until it succeeds.
    query: { staleTime: Infinity, retry: true },
  });
  if (data === undefined) {
    return null;
  }
  const options = [
    { value: undefined, label: t('emergency.open.allSpecialties') },
    ...data.items.map(specialty => ({ value: specialty.id, label: specialty[language] })),
  ];
  return (
    <ChipGroup
      label={t('emergency.open.specialty')}
      container="screen"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../../components/common/ChipGroup';
import { Field } from '../../../../components/common/Field';
import { useGetConsoleSummary } from '../../../../services/api/generated/api';
import { usePracticeId } from '../../hooks/usePracticeId';

interface LabelChoiceProps {
  /** Null stands for every label, and an empty string for the slots without one. */
  value: string | null;
  onChange: (label: string | null) => void;
}

export function LabelChoice({ value, onChange }: LabelChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const labels = useGetConsoleSummary(usePracticeId()).data?.slotLabels ?? [];
  if (labels.length === 0) {
    return null;
  }
  const options = [
    { value: null, label: t('console.all') },
    ...labels.map(label => ({ value: label, label })),
    { value: '', label: t('console.slot.noLabel') },
  ];
  return (
    <Field label={t('console.slot.label')}>
      <ChipGroup
        label={t('console.slot.label')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

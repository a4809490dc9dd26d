import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Column';
import { OptionRow } from '../../../components/common/OptionRow';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../locales/joinDetails';
import { getMedicationLabel } from '../../../shared/domain/diary/medication';
import type { DoseEntry } from '../../../shared/domain/doses/doseHistory';
import { useMarkDoses } from './useMarkDoses';
import { DOSE_STATUSES } from './doseStatusStyles';

interface DoseSheetProps {
  dose: DoseEntry;
  onClose: () => void;
  onOpenMedication?: () => void;
}

export function DoseSheet({ dose, onClose, onOpenMedication }: DoseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const markDoses = useMarkDoses();
  const title = getMedicationLabel(dose.medication);
  const dueText = `${formatDate(dose.date, 'weekdayDayMonth')}, ${dose.time}`;
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="textMuted">{joinDetails(dueText, dose.medication.schedule)}</Text>
      <Column role="radiogroup" aria-label={title}>
        {DOSE_STATUSES.map(status => (
          <OptionRow
            key={status}
            role="radio"
            label={t(`daily.doses.statuses.${status}`)}
            isChecked={status === dose.status}
            onPress={() => {
              onClose();
              markDoses([dose], status);
            }}
          />
        ))}
      </Column>
      {onOpenMedication && (
        <Button
          label={t('daily.doses.openMedication')}
          variant="tonal"
          onPress={() => {
            onClose();
            onOpenMedication();
          }}
        />
      )}
    </BottomSheet>
  );
}

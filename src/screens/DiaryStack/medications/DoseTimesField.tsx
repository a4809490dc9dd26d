import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Column';
import { IconButton } from '../../../components/common/IconButton';
import { Row } from '../../../components/common/Row';
import { TimeField } from '../../../components/common/TimeField';
import type { TimeOfDay } from '../../../shared/domain/calendarDate';
import { MAX_DOSE_TIME_COUNT } from '../../../shared/domain/diary/medication';
import { suggestDoseTime, type MedicationFormValues } from './medicationForm';

export function DoseTimesField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<MedicationFormValues, 'doseTimes'>({ name: 'doseTimes' });
  const doseTimes = field.value;

  function replaceTime(index: number, replacement: TimeOfDay[]): void {
    field.onChange([...doseTimes.slice(0, index), ...replacement, ...doseTimes.slice(index + 1)]);
  }

  return (
    <>
      {doseTimes.map((time, index) => (
        <Row key={index} align="flex-end">
          <Column fill>
            <TimeField
              label={t('diary.medications.time', { position: index + 1 })}
              value={time}
              onChange={pickedTime => replaceTime(index, [pickedTime])}
            />
          </Column>
          <IconButton
            icon="trash-outline"
            color="textMuted"
            label={t('diary.medications.removeTime', { time })}
            onPress={() => replaceTime(index, [])}
          />
        </Row>
      ))}
      {doseTimes.length < MAX_DOSE_TIME_COUNT && (
        <Button
          label={t('diary.medications.addTime')}
          icon="add"
          variant="tonal"
          onPress={() => field.onChange([...doseTimes, suggestDoseTime(doseTimes)])}
        />
      )}
    </>
  );
}

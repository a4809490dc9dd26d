import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { Column } from '../../../components/common/Column';
import { Field } from '../../../components/common/Field';
import { Row } from '../../../components/common/Row';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { showErrorToast } from '../../../components/common/toast';
import { useFormatter } from '../../../hooks/useFormatter';
import { WEEKDAYS } from '../../../shared/domain/calendarDate';
import { toggleItem } from '../../../shared/domain/toggleItem';
import type { MedicationFormValues } from './medicationForm';

export function WeekdaysField(): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const { field, fieldState, formState } = useController<MedicationFormValues, 'weekdays'>({
    name: 'weekdays',
  });
  const weekdays = field.value;
  const [isDaily, setIsDaily] = useState(weekdays.length === WEEKDAYS.length);
  const error = fieldState.error?.message;

  // Unlike an input, the chips cannot take the focus, so the form does not scroll to their error.
  useEffect(() => {
    if (error) {
      showErrorToast(error);
    }
  }, [error, formState.submitCount]);

  return (
    <Field label={t('diary.medications.weekdays')} error={error}>
      <Column gap="sm">
        <SegmentedControl
          label={t('diary.medications.weekdays')}
          options={[
            { value: true, label: t('diary.medications.everyDay') },
            { value: false, label: t('diary.medications.certainDays') },
          ]}
          value={isDaily}
          onChange={value => {
            if (value !== isDaily) {
              setIsDaily(value);
              field.onChange(value ? WEEKDAYS : []);
            }
          }}
        />
        {!isDaily && (
          <Row wrap>
            {WEEKDAYS.map(weekday => (
              <Chip
                key={weekday}
                role="checkbox"
                label={formatWeekday(weekday, 'short')}
                isSelected={weekdays.includes(weekday)}
                onPress={() => field.onChange(toggleItem(weekdays, weekday))}
              />
            ))}
          </Row>
        )}
      </Column>
    </Field>
  );
}

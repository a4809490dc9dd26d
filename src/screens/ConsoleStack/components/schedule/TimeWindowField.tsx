import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../../components/common/Field';
import type { ControlledFieldProps } from '../../../../components/common/FormTextField';
import { Grid } from '../../../../components/common/Grid';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { TimeField } from '../../../../components/common/TimeField';
import { GermanTimeFootnote } from '../../../../components/Providers/GermanTimeFootnote';
import type { TimeWindow } from '../../../../shared/domain/console/slotSchemas';

export function TimeWindowField<Values extends FieldValues, Output>({
  control,
  name,
}: ControlledFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const times: TimeWindow = field.value;
  return (
    <>
      <Field label={t('console.times.label')}>
        <SegmentedControl
          label={t('console.times.label')}
          options={[
            { value: true, label: t('console.times.allDay') },
            { value: false, label: t('console.times.limited') },
          ]}
          value={times.isAllDay}
          onChange={isAllDay => field.onChange({ ...times, isAllDay })}
        />
      </Field>
      {!times.isAllDay && (
        <Grid>
          <TimeField
            label={t('console.times.start')}
            value={times.startTime}
            onChange={startTime => field.onChange({ ...times, startTime })}
          />
          <TimeField
            label={t('console.times.end')}
            value={times.endTime}
            error={fieldState.error?.message}
            onChange={endTime => field.onChange({ ...times, endTime })}
          />
        </Grid>
      )}
      <GermanTimeFootnote />
    </>
  );
}

import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useWatch, type FieldPath, type PathValue, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../../components/common/FormDateField';
import { Grid } from '../../../components/common/Grid';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  parseTypedDate,
  type CalendarDate,
  type DateRange,
} from '../../../shared/domain/calendarDate';

interface DateRangeFieldsProps<Values extends DateRange, Output> {
  form: UseFormReturn<Values, unknown, Output>;
}

export function DateRangeFields<Values extends DateRange, Output>({
  form,
}: DateRangeFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const fromName = 'from' as FieldPath<Values>;
  const toName = 'to' as FieldPath<Values>;
  const dates = useWatch({ control: form.control, name: [fromName, toName] });
  const [from, to] = dates.map(value => parseTypedDate(String(value)));
  const getHint = (date?: CalendarDate | null): string | undefined =>
    date ? formatDate(date, 'weekdayDayMonth') : undefined;

  // The last day follows a later first day, so that its calendar opens in the right month.
  const adjustLastDay = useEffectEvent(() => {
    if (from && to && to < from) {
      form.setValue(toName, from as PathValue<Values, typeof toName>, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  });
  useEffect(() => adjustLastDay(), [from]);

  return (
    <Grid>
      <FormDateField
        control={form.control}
        name={fromName}
        label={t('console.firstDay')}
        hint={getHint(from)}
      />
      <FormDateField
        control={form.control}
        name={toName}
        label={t('console.lastDay')}
        hint={getHint(to)}
      />
    </Grid>
  );
}

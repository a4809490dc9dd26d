import type { ReactElement } from 'react';
import { useWatch, type FieldPath, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../../components/common/FormDateField';
import { Grid } from '../../../components/common/Grid';
import { useFormatter } from '../../../hooks/useFormatter';
import { parseTypedDate } from '../../../shared/domain/calendarDate';
import type { DateRange } from '../../../shared/domain/console/dateRange';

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
  const [fromHint, toHint] = dates.map(value => {
    const date = parseTypedDate(String(value));
    return date ? formatDate(date, 'weekdayDayMonth') : undefined;
  });
  return (
    <Grid>
      <FormDateField
        control={form.control}
        name={fromName}
        label={t('console.firstDay')}
        hint={fromHint}
      />
      <FormDateField
        control={form.control}
        name={toName}
        label={t('console.lastDay')}
        hint={toHint}
      />
    </Grid>
  );
}

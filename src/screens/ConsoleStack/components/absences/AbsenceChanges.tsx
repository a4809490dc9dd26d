import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../hooks/useFormatter';
import { parseTypedDate } from '../../../../shared/domain/calendarDate';
import type { AbsenceValues } from '../../../../shared/domain/console/absenceSchema';
import type { EditConflict } from '../../hooks/useVersionedForm';
import { FieldChanges } from '../FieldChanges';

export function AbsenceChanges({
  conflict,
}: {
  conflict: EditConflict<AbsenceValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  function describeDay(text: string): string {
    const date = parseTypedDate(text);
    return date ? formatDate(date, 'weekdayDayMonth') : text;
  }

  function describeField(field: keyof AbsenceValues, values: AbsenceValues): [string, string] {
    switch (field) {
      case 'from':
        return [t('console.firstDay'), describeDay(values.from)];
      case 'to':
        return [t('console.lastDay'), describeDay(values.to)];
      case 'reason':
        return [t('console.absences.reason'), t(`console.absences.reasons.${values.reason}`)];
      case 'cover':
        return [t('console.absences.cover'), values.cover?.name ?? ''];
      case 'coverText':
        return [t('console.absences.coverText'), values.coverText];
    }
  }

  return <FieldChanges conflict={conflict} describeField={describeField} />;
}

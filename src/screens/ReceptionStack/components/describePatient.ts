import type { Formatter } from '../../../locales/formatter';
import { i18n } from '../../../locales/i18n';
import { parseTypedDate } from '../../../shared/domain/calendarDate';

interface NamedPatient {
  patientName: string;
  /** May be incomplete text while the user types. */
  patientBirthDate?: string | null;
}

/** "Anna Weber, born 12 Mar 1984" */
export function describePatient(patient: NamedPatient, { formatDate }: Formatter): string {
  const name = patient.patientName.trim() || i18n.t('reception.disclosure.name');
  const birthDate = parseTypedDate(patient.patientBirthDate ?? '');
  return birthDate
    ? i18n.t('reception.patient.nameAndBirthDate', { name, birthDate: formatDate(birthDate) })
    : name;
}

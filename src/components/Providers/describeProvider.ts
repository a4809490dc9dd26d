import type { Formatter } from '../../locales/formatter';
import { i18n } from '../../locales/i18n';
import { joinDetails } from '../../locales/joinDetails';
import { getBerlinDate, isDeviceOnBerlinTime } from '../../shared/domain/berlinTime';
import { countDaysBetween } from '../../shared/domain/calendarDate';
import type { OpenStatus } from '../../shared/domain/practice/openStatus';
import { getSpecialtyLabel, type ContactDetails } from '../../shared/domain/practice/provider';
import { END_OF_DAY, START_OF_DAY } from '../../shared/domain/practice/weeklyHours';

/** "Doctor · Paediatrics" */
export function describeKind(
  details: Pick<ContactDetails, 'kind' | 'specialty' | 'specialtyEn'>,
): string {
  const kindKey = `providers.kinds.${details.kind}` as const;
  // The directory's specialties are German, and some only repeat the kind.
  const isRepeated = details.specialty === i18n.t(kindKey, { lng: 'de' });
  const specialty = isRepeated ? '' : getSpecialtyLabel(details, i18n.language);
  return joinDetails(i18n.t(kindKey), specialty);
}

/** Adds "(German time)" to a practice's time if the device is in another time zone. */
export function markGermanTime(text: string, now: Date): string {
  return isDeviceOnBerlinTime(now) ? text : i18n.t('providers.status.germanTime', { text });
}

function formatStatusTime(instant: string, now: Date, formatter: Formatter): string {
  const time = formatter.formatTime(instant, 'berlin');
  const dayCount = countDaysBetween(getBerlinDate(now), getBerlinDate(instant));
  if (dayCount === 1 && time === START_OF_DAY) {
    return END_OF_DAY;
  }
  return dayCount === 0 ? time : formatter.formatDateTime(instant, now, 'berlin');
}

/** "until 12:00" or "opens tomorrow, 08:00". Empty if no change is known. */
export function describeNextChange(status: OpenStatus, now: Date, formatter: Formatter): string {
  const isOpen = status.state === 'open';
  const instant = isOpen ? status.closesAt : status.opensAt;
  if (instant === null) {
    return isOpen ? i18n.t('providers.status.aroundTheClock') : '';
  }
  const time = formatStatusTime(instant, now, formatter);
  return markGermanTime(i18n.t(`providers.status.${isOpen ? 'until' : 'opens'}`, { time }), now);
}

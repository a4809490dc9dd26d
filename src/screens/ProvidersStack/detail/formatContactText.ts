import { describeRange, describeWeekdays } from '../../../components/Providers/describeHours';
import { describeKind } from '../../../components/Providers/describeProvider';
import type { Formatter } from '../../../locales/formatter';
import { i18n } from '../../../locales/i18n';
import type { OpeningHour } from '../../../services/api/generated/api.schemas';
import { formatAddress, type ContactDetails } from '../../../shared/domain/practice/provider';
import { groupWeeklyHours } from '../../../shared/domain/practice/weeklyHours';

/** The text that Share hands to other apps. It never includes the user's own notes. */
export function formatContactText(
  details: ContactDetails,
  hours: readonly OpeningHour[],
  formatter: Formatter,
): string {
  const contactLines = [
    details.name,
    describeKind(details),
    formatAddress(details),
    details.phone && `${i18n.t('providers.contact.phone')}: ${details.phone}`,
    details.email && `${i18n.t('providers.contact.email')}: ${details.email}`,
  ].filter(Boolean);
  const dayLines = groupWeeklyHours(hours)
    .filter(group => group.ranges.length > 0)
    .map(
      group =>
        `${describeWeekdays(group, formatter)}: ${group.ranges.map(describeRange).join(', ')}`,
    );
  const hoursLines = dayLines.length > 0 ? ['', i18n.t('providers.hours.title'), ...dayLines] : [];
  return [...contactLines, ...hoursLines].join('\n');
}

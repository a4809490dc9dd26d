import type { TFunction } from 'i18next';
import type { SearchArea, Town } from '../hooks/useSearchArea';

export function describeTown({ name, postalCode }: Town): string {
  return postalCode ? `${postalCode} ${name}` : name;
}

export function describeArea(area: SearchArea, t: TFunction): string {
  if (area.type === 'town') {
    return t('emergency.area.town', { name: describeTown(area.town) });
  }
  return area.townName
    ? t('emergency.area.aroundTown', { name: area.townName })
    : t('emergency.area.position');
}

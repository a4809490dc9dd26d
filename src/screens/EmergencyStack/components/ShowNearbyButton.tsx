import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useListTowns } from '../../../services/api/generated/api';
import type { SearchArea, Town } from '../hooks/useSearchArea';

interface ShowNearbyButtonProps {
  town: Town;
  onSelectArea: (area: SearchArea) => void;
}

/** Widens a town search to the area around the centre of the town's practices. */
export function ShowNearbyButton({
  town,
  onSelectArea,
}: ShowNearbyButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const isTyped = town.lat === undefined;
  const { data } = useListTowns({ q: town.name, limit: 1 }, { query: { enabled: isTyped } });
  const { name, lat, lng } = (isTyped && data?.items[0]) || town;
  if (lat === undefined || lng === undefined) {
    return data ? <Notice tone="info" message={t('emergency.town.unknown', { name })} /> : null;
  }
  return (
    <Button
      label={t('emergency.town.showNearby')}
      icon="expand-outline"
      variant="outline"
      onPress={() => onSelectArea({ type: 'position', position: { lat, lng }, townName: name })}
    />
  );
}

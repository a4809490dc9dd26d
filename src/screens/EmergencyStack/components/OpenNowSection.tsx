import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Text } from '../../../components/common/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSearchArea } from '../hooks/useSearchArea';
import { LocationNotice } from './LocationNotice';
import { OpenPracticeList } from './OpenPracticeList';
import { SpecialtyFilter } from './SpecialtyFilter';
import { describeArea } from './describeArea';
import { TownSheet } from './TownSheet';

export function OpenNowSection(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { area, isLocating, locationFailure, locateUser, selectArea } = useSearchArea();
  const [specialty, setSpecialty] = useState<string>();
  const [isTownSheetOpen, setIsTownSheetOpen] = useState(false);

  async function locateOrAskForTown(): Promise<void> {
    if ((await locateUser()) === 'denied' && area === null) {
      setIsTownSheetOpen(true);
    }
  }

  const locateAction = {
    label: t('emergency.open.nearMe'),
    icon: 'location',
    isLoading: isLocating,
    onPress: locateOrAskForTown,
  } as const;

  return (
    <>
      <SectionHeader title={t('emergency.open.title')} action={area ? locateAction : undefined} />
      {locationFailure && <LocationNotice failure={locationFailure} />}
      {area === null ? (
        <Card>
          {isOnline ? (
            <Text color="textMuted">{t('emergency.open.intro')}</Text>
          ) : (
            <Notice
              icon="cloud-offline-outline"
              title={t('common.noConnection')}
              message={t('emergency.open.offline')}
            />
          )}
          <Button {...locateAction} variant={locationFailure ? 'outline' : 'primary'} />
          <Button
            label={t('emergency.town.enter')}
            icon="search"
            variant={locationFailure ? 'primary' : 'outline'}
            onPress={() => setIsTownSheetOpen(true)}
          />
        </Card>
      ) : (
        <>
          <ListCard>
            <ListRow
              leading={<IconCircle icon="map" size={32} />}
              title={describeArea(area, t)}
              value={t('emergency.town.change')}
              onPress={() => setIsTownSheetOpen(true)}
            />
          </ListCard>
          <SpecialtyFilter value={specialty} onChange={setSpecialty} />
          <OpenPracticeList area={area} specialty={specialty} onSelectArea={selectArea} />
        </>
      )}
      {isTownSheetOpen && (
        <TownSheet
          onSelect={town => selectArea({ type: 'town', town })}
          onClose={() => setIsTownSheetOpen(false)}
        />
      )}
    </>
  );
}

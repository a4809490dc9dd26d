import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Illustration } from '../../../components/common/Illustration';
import { ListCard } from '../../../components/common/ListCard';
import { Notice } from '../../../components/common/Notice';
import { Skeleton } from '../../../components/common/Skeleton';
import { useContactActions } from '../../../hooks/useContactActions';
import { getErrorMessage } from '../../../services/api/getErrorMessage';
import { OUT_OF_HOURS_NUMBER } from '../../../shared/domain/emergencyNumbers';
import { useOpenPractices } from '../hooks/useOpenPractices';
import type { SearchArea } from '../hooks/useSearchArea';
import { OpenPracticeRow } from './OpenPracticeRow';
import { ShowNearbyButton } from './ShowNearbyButton';

interface OpenPracticeListProps {
  area: SearchArea;
  specialty: string | undefined;
  onSelectArea: (area: SearchArea) => void;
}

export function OpenPracticeList({
  area,
  specialty,
  onSelectArea,
}: OpenPracticeListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhone } = useContactActions();
  const {
    data: practices,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
  } = useOpenPractices(area, specialty);
  const showNearbyButton = area.type === 'town' && (
    <ShowNearbyButton town={area.town} onSelectArea={onSelectArea} />
  );
  const errorNotice = error && (
    <Notice
      icon="cloud-offline-outline"
      title={getErrorMessage(error)}
      message={t(practices?.length ? 'emergency.open.outdated' : 'emergency.open.failed')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );

  if (errorNotice && !practices?.length) {
    return errorNotice;
  }
  if (practices === undefined) {
    return <Skeleton />;
  }
  if (practices.length === 0) {
    return (
      <EmptyState
        illustration={<Illustration icon="moon" tone="info" />}
        title={t('emergency.open.emptyTitle')}
        message={t('emergency.open.emptyMessage')}
      >
        <Button
          label={t('common.callName', { name: OUT_OF_HOURS_NUMBER })}
          icon="call"
          onPress={() => callPhone(OUT_OF_HOURS_NUMBER)}
        />
        {showNearbyButton}
      </EmptyState>
    );
  }
  return (
    <>
      {errorNotice}
      <ListCard>
        {practices.map(practice => (
          <OpenPracticeRow
            key={practice.id}
            details={practice}
            status={practice.openStatus}
            distanceKm={practice.distanceKm}
            onPress={() => navigation.navigate('ProviderDetail', { practiceId: practice.id })}
          />
        ))}
      </ListCard>
      {hasNextPage && (
        <Button
          label={t('common.showMore')}
          variant="outline"
          isLoading={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
      {showNearbyButton}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RestoreButton } from '../../../components/Backup/RestoreButton';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Illustration } from '../../../components/common/Illustration';
import { Skeleton } from '../../../components/common/Skeleton';
import type { LoadStatus } from '../../../shared/redux/diary/loadStatus';
import { loadDiary } from '../../../shared/redux/diary/storageThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';

/** Stands in for the readings while they load or after they failed to load. */
export function HistoryPlaceholder({ status }: { status: LoadStatus }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (status === 'loading') {
    return <Skeleton />;
  }
  return (
    <EmptyState
      illustration={<Illustration icon="alert" tone="warning" />}
      title={t('common.loadFailed')}
      message={t('diary.vitals.loadFailed')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={() => dispatch(loadDiary())} />
      {status === 'corrupt' && <RestoreButton />}
    </EmptyState>
  );
}

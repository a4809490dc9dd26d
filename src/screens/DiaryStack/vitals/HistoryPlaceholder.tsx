import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RestoreButton } from '../../../components/Backup/RestoreButton';
import { Column } from '../../../components/common/Column';
import { ErrorState } from '../../../components/common/ErrorState';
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
    <Column gap="md">
      <ErrorState message={t('diary.vitals.loadFailed')} onRetry={() => dispatch(loadDiary())} />
      {status === 'corrupt' && <RestoreButton />}
    </Column>
  );
}

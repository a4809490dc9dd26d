import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { Skeleton } from '../../../components/common/Skeleton';
import { selectHistoryStatus } from '../../../shared/redux/diary/selectors';
import { loadDiary } from '../../../shared/redux/diary/storageThunks';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';

/** Shown in place of doses or readings while they are loading or have failed to load. */
export function HistoryNotice(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (useAppSelector(selectHistoryStatus) === 'loading') {
    return <Skeleton cardCount={1} />;
  }
  return (
    <Notice
      tone="danger"
      message={t('daily.historyFailed')}
      action={{ label: t('common.retry'), onPress: () => void dispatch(loadDiary()) }}
    />
  );
}

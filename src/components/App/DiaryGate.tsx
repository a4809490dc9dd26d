import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDiaryStatus } from '../../shared/redux/diary/selectors';
import { loadDiary } from '../../shared/redux/diary/storageThunks';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { LockExemption } from '../AppLock/LockExemption';
import { DeleteDiaryButton } from '../Backup/DeleteDiaryButton';
import { RestoreButton } from '../Backup/RestoreButton';
import { FailureScreen } from './FailureScreen';

/** Shows `children` only when the stored diary has been read. */
export function DiaryGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectDiaryStatus);
  if (status === 'ready') {
    return children;
  }
  // This screen shows no diary data and has no way to unlock the app.
  return (
    <LockExemption>
      <FailureScreen
        title={t('more.loadFailure.title')}
        message={t(`more.loadFailure.${status}`)}
        onRetry={() => void dispatch(loadDiary())}
      >
        <RestoreButton />
        <DeleteDiaryButton />
      </FailureScreen>
    </LockExemption>
  );
}

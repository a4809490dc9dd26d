import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectLockStatus } from '../../shared/redux/appLock/selectors';
import { selectDiaryStatus } from '../../shared/redux/diary/selectors';
import { loadDiary } from '../../shared/redux/diary/storageThunks';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { spacing } from '../../styles/tokens';
import { UnlockButton } from '../AppLock/UnlockButton';
import { DeleteDiaryButton } from '../Backup/DeleteDiaryButton';
import { RestoreButton } from '../Backup/RestoreButton';
import { FailureScreen } from './FailureScreen';

/** Shows `children` only when the stored diary has been read. */
export function DiaryGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectDiaryStatus);
  const isLocked = useAppSelector(selectLockStatus) === 'locked';
  if (status === 'ready') {
    return children;
  }
  return (
    <FailureScreen
      title={t('more.loadFailure.title')}
      message={t(`more.loadFailure.${status}`)}
      onRetry={() => void dispatch(loadDiary())}
    >
      {isLocked && <UnlockButton />}
      {/* Stays mounted, so that a backup file survives a lock while the file picker is open. */}
      <View style={isLocked ? styles.hidden : styles.actions}>
        <RestoreButton />
        <DeleteDiaryButton />
      </View>
    </FailureScreen>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.md }, hidden: { display: 'none' } });

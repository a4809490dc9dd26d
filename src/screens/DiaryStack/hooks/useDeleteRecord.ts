import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast, type ToastAction } from '../../../components/common/toast';
import type { CollectionName } from '../../../shared/domain/diary/collections';
import {
  deleteRecord,
  undoDelete,
  type DeletedRecords,
} from '../../../shared/redux/diary/recordThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';

/** Returns a function that deletes a record, offers Undo, and resolves to whether it succeeded. */
export function useDeleteRecord(): (name: CollectionName, id: string) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function restoreRecords(records: DeletedRecords): Promise<void> {
    try {
      await dispatch(undoDelete(records));
      showToast(t('diary.restored'));
    } catch {
      // The deleted records exist only in this closure, so the offer has to stay.
      showErrorToast(t('records.saveFailed'), createUndoAction(records));
    }
  }

  function createUndoAction(records: DeletedRecords): ToastAction {
    return { label: t('common.undo'), onPress: () => void restoreRecords(records) };
  }

  return async (name, id) => {
    try {
      const records = await dispatch(deleteRecord(name, id));
      showToast(t('diary.deleted'), createUndoAction(records));
      return true;
    } catch {
      showErrorToast(t('diary.deleteFailed'));
      return false;
    }
  };
}

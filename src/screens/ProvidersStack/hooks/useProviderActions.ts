import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/common/ConfirmProvider';
import { showErrorToast, showToast } from '../../../components/common/toast';
import type { SavedProvider } from '../../../shared/domain/diary/savedProvider';
import type { DirectoryEntry } from '../../../shared/domain/practice/provider';
import { deleteRecord, undoDelete } from '../../../shared/redux/diary/recordThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { savePractice } from '../../../shared/redux/practices/providerThunks';

interface ProviderActions {
  addPractice(practice: DirectoryEntry): Promise<void>;
  /** Resolves to false if the provider is still saved. */
  removeProvider(provider: SavedProvider): Promise<boolean>;
}

export function useProviderActions(): ProviderActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showSaveError = (): void => showErrorToast(t('records.saveFailed'));

  async function confirmRemoval(provider: SavedProvider): Promise<boolean> {
    const hasOwnData = provider.practiceId === null || provider.notes !== '';
    return (
      !hasOwnData ||
      confirm({
        title: t('providers.remove.title', { name: provider.name }),
        message: t('providers.remove.message'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      })
    );
  }

  return {
    addPractice: practice =>
      dispatch(savePractice(practice)).then(() => showToast(t('providers.saved')), showSaveError),
    removeProvider: async provider => {
      if (!(await confirmRemoval(provider))) {
        return false;
      }
      try {
        const deleted = await dispatch(deleteRecord('providers', provider.id));
        showToast(t('providers.remove.done'), {
          label: t('common.undo'),
          onPress: () => void dispatch(undoDelete(deleted)).catch(showSaveError),
        });
        return true;
      } catch {
        showSaveError();
        return false;
      }
    },
  };
}

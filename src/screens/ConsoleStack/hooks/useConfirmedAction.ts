import { useConfirm, type ConfirmOptions } from '../../../components/common/ConfirmProvider';
import { showErrorToast, showToast } from '../../../components/common/toast';
import { getErrorMessage } from '../../../services/api/getErrorMessage';
import { useConsoleMutation } from './useConsoleMutation';

interface ConfirmedActionOptions {
  confirmation: Omit<ConfirmOptions, 'isDestructive'>;
  performAction: () => Promise<unknown>;
  successMessage: string;
  /** Not called if the component has been unmounted meanwhile. */
  onDone?: () => void;
}

interface ConfirmedAction {
  startAction: () => Promise<void>;
  isPending: boolean;
}

/** A destructive action: it asks first, and reports its result in a toast. */
export function useConfirmedAction({
  confirmation,
  performAction,
  successMessage,
  onDone,
}: ConfirmedActionOptions): ConfirmedAction {
  const confirm = useConfirm();
  const { mutate, isPending } = useConsoleMutation({
    mutationFn: performAction,
    onSuccess: () => showToast(successMessage),
    onError: error => showErrorToast(getErrorMessage(error)),
  });

  async function startAction(): Promise<void> {
    if (await confirm({ ...confirmation, isDestructive: true })) {
      mutate(undefined, { onSuccess: onDone });
    }
  }

  return { startAction, isPending };
}

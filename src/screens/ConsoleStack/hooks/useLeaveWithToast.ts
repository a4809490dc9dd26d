import { showToast } from '../../../components/common/toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';

/** Guards a form's unsaved input. The returned function leaves the screen without asking. */
export function useLeaveWithToast(hasChanges: boolean): (message?: string) => void {
  const leaveScreen = useDiscardGuard(hasChanges);
  return message => {
    if (message !== undefined) {
      showToast(message);
    }
    leaveScreen();
  };
}

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { showErrorToast } from '../../../components/common/toast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/api/getErrorMessage';
import { setSubscription } from '../../../shared/redux/account/subscriptionThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';

interface SubscriptionRowProps {
  practiceId: string;
  name: string;
  isSubscribed: boolean;
  /** The switch shows the requested value until this resolves. */
  onChanged: () => Promise<unknown>;
}

export function SubscriptionRow({
  practiceId,
  name,
  isSubscribed,
  onChanged,
}: SubscriptionRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const change = useMutation({
    mutationFn: (isEnabled: boolean) => dispatch(setSubscription(practiceId, isEnabled)),
    onSuccess: () => onChanged(),
    onError: error => showErrorToast(getErrorMessage(error)),
  });
  return (
    <SwitchRow
      label={name}
      value={change.isPending ? change.variables : isSubscribed}
      disabled={!isOnline || change.isPending}
      onChange={isEnabled => change.mutate(isEnabled)}
    />
  );
}

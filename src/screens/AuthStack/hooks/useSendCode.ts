import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useFormatter } from '../../../hooks/useFormatter';
import { requestCode } from '../../../services/api/generated/api';

/** The mutation takes the address. The e-mail is written in the app's language. */
export function useSendCode(): UseMutationResult<void, Error, string> {
  const { language } = useFormatter();
  return useMutation({ mutationFn: email => requestCode({ email, language }) });
}

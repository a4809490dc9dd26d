import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/rootStack';
import { useGetRequest } from '../../services/api/generated/api';
import { RequestEditor } from './components/inbox/RequestEditor';
import { QueryScreen } from './components/QueryScreen';

export function RequestScreen({ route }: ScreenProps<'ConsoleRequest'>): ReactElement {
  const { t } = useTranslation();
  // Without a cached copy, a status that differs from the first one shown is a real change.
  const query = useGetRequest(route.params.requestId, { query: { gcTime: 0 } });
  return (
    <QueryScreen title={t('console.request.title')} query={query}>
      {request => <RequestEditor key={request.id} request={request} />}
    </QueryScreen>
  );
}

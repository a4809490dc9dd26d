import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Illustration } from '../../components/common/Illustration';
import { FormRow } from '../../components/Reception/FormRow';
import type { ScreenProps } from '../../routes/rootStack';
import { useListForms } from '../../services/api/generated/api';
import { MAX_PAGE_SIZE } from '../../services/api/pagination';
import { ConsoleListScreen } from './components/ConsoleListScreen';
import { usePracticeId } from './hooks/usePracticeId';

export function FormListScreen({ navigation }: ScreenProps<'ConsoleForms'>): ReactElement {
  const { t } = useTranslation();
  const practiceId = usePracticeId();
  const { data, error, refetch } = useListForms(practiceId, { limit: MAX_PAGE_SIZE });
  return (
    <ConsoleListScreen
      title={t('console.forms.title')}
      layout="rows"
      list={{ items: data?.items, error, refetch }}
      renderItem={form => (
        <FormRow form={form} onPress={() => navigation.navigate('ConsoleFormEditor', { form })} />
      )}
      feature="forms"
      emptyState={
        <EmptyState
          illustration={<Illustration icon="document-text" tone="info" />}
          title={t('console.forms.empty.title')}
          message={t('console.forms.empty.message')}
        />
      }
      footer={
        <Button
          label={t('console.forms.add')}
          icon="add"
          onPress={() => navigation.navigate('ConsoleFormEditor')}
        />
      }
    />
  );
}

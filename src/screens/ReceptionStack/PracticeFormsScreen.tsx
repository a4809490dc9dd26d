import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Illustration } from '../../components/common/Illustration';
import { ListScreen } from '../../components/common/ListScreen';
import { usePractice } from '../../hooks/usePractice';
import type { ScreenProps } from '../../routes/rootStack';
import { FormRow } from '../../components/Reception/FormRow';
import { PracticePlaceholder } from './components/PracticePlaceholder';
import { StaleNotice } from '../../components/Reception/StaleNotice';

export function PracticeFormsScreen({
  route,
  navigation,
}: ScreenProps<'PracticeForms'>): ReactElement {
  const { t } = useTranslation();
  const { practiceId } = route.params;
  const { practice, ...practiceStatus } = usePractice(practiceId);

  if (practice === null) {
    return <PracticePlaceholder title={t('reception.forms.title')} {...practiceStatus} />;
  }
  return (
    <ListScreen
      title={t('reception.forms.title')}
      layout="rows"
      items={practice.features.forms ? practice.forms : []}
      getSectionTitle={() => practice.name}
      renderItem={form => (
        <FormRow
          form={form}
          onPress={() => navigation.navigate('FormViewer', { practiceId, formId: form.id })}
        />
      )}
      onRefresh={practiceStatus.refresh}
      listHeader={
        !!practiceStatus.error && (
          <StaleNotice error={practiceStatus.error} onRetry={practiceStatus.refresh} />
        )
      }
      placeholder={
        <EmptyState
          illustration={<Illustration icon="document-text" />}
          title={t('reception.forms.empty.title')}
          message={t('reception.forms.empty.message')}
        >
          <Button
            label={t('reception.forms.empty.action')}
            variant="outline"
            onPress={navigation.goBack}
          />
        </EmptyState>
      }
    />
  );
}

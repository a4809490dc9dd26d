import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { usePractice } from '../../hooks/usePractice';
import type { ScreenProps } from '../../routes/rootStack';
import { FormDocument } from './components/FormDocument';
import { PracticePlaceholder } from './components/PracticePlaceholder';
import { UnavailableState } from './components/UnavailableState';

export function FormViewerScreen({ route }: ScreenProps<'FormViewer'>): ReactElement {
  const { t } = useTranslation();
  const { practice, ...practiceStatus } = usePractice(route.params.practiceId);
  const form = practice?.forms.find(({ id }) => id === route.params.formId);
  const title = t('reception.forms.viewerTitle');

  if (practice === null) {
    return <PracticePlaceholder title={title} {...practiceStatus} />;
  }
  if (form === undefined) {
    return (
      <Screen title={title}>
        <UnavailableState message={t('reception.forms.removed')} />
      </Screen>
    );
  }
  return <FormDocument key={form.updatedAt} form={form} />;
}

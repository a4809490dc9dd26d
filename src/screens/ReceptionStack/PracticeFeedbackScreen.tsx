import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../hooks/usePractice';
import type { ScreenProps } from '../../routes/rootStack';
import { FeedbackForm } from './components/FeedbackForm';
import { PracticePlaceholder } from './components/PracticePlaceholder';

export function PracticeFeedbackScreen({ route }: ScreenProps<'PracticeFeedback'>): ReactElement {
  const { t } = useTranslation();
  const { practice, ...practiceStatus } = usePractice(route.params.practiceId);
  const title = t('reception.feedback.practiceTitle');

  if (practice === null) {
    return <PracticePlaceholder title={title} {...practiceStatus} />;
  }
  return (
    <FeedbackForm
      title={title}
      question={t('reception.feedback.practiceQuestion', { practiceName: practice.name })}
      privacyNote={t('reception.feedback.practicePrivacy')}
      practice={practice}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedbackForm } from './components/FeedbackForm';

export function AppFeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FeedbackForm
      title={t('reception.feedback.appTitle')}
      question={t('reception.feedback.appQuestion')}
      privacyNote={t('reception.feedback.appPrivacy')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Footnote } from '../../../components/common/Footnote';
import { Illustration } from '../../../components/common/Illustration';
import { Screen } from '../../../components/common/Screen';
import { showErrorToast } from '../../../components/common/toast';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { getErrorMessage } from '../../../services/api/getErrorMessage';
import { newsConsentSet } from '../../../shared/redux/account/accountSlice';
import { removeAllSubscriptions } from '../../../shared/redux/account/subscriptionThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';

export function NewsConsentStep({ onAnswered }: { onAnswered: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestPermission } = useNotificationPermission();

  // Replies and booking changes need the permission too, whatever the answer about news.
  async function submitAnswer(hasConsent: boolean): Promise<void> {
    dispatch(newsConsentSet(hasConsent));
    if (!hasConsent) {
      dispatch(removeAllSubscriptions()).catch(error => showErrorToast(getErrorMessage(error)));
    }
    await requestPermission().finally(onAnswered);
  }

  return (
    <Screen
      title={t('reception.notifications.title')}
      hasBand
      footer={
        <>
          <Button label={t('auth.news.accept')} onPress={() => submitAnswer(true)} />
          <Button
            label={t('auth.news.decline')}
            variant="tonal"
            onPress={() => submitAnswer(false)}
          />
        </>
      }
    >
      <EmptyState
        illustration={<Illustration icon="notifications" />}
        title={t('auth.news.title')}
        message={t('auth.news.message')}
      />
      <Footnote text={t('auth.news.footnote')} />
    </Screen>
  );
}

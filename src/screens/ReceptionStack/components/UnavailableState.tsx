import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Illustration } from '../../../components/common/Illustration';

/** For content that has been removed or turned off, which a retry cannot bring back. */
export function UnavailableState({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<Illustration icon="remove-circle" tone="neutral" />}
      title={t('reception.unavailable')}
      message={message}
    >
      <Button label={t('common.close')} variant="outline" onPress={navigation.goBack} />
    </EmptyState>
  );
}

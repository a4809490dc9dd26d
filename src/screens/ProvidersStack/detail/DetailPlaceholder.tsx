import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Illustration } from '../../../components/common/Illustration';
import { LoadingPlaceholder } from '../../../components/Reception/LoadingPlaceholder';
import type { ProviderDetail } from '../hooks/useProviderDetail';

export function DetailPlaceholder({ detail }: { detail: ProviderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (detail.isMissing) {
    return (
      <EmptyState
        illustration={<Illustration icon="help" tone="neutral" />}
        title={t('providers.detail.missingTitle')}
        message={t('providers.detail.missingMessage')}
      >
        <Button
          label={t('providers.list.find')}
          icon="search"
          onPress={() => navigation.navigate('AddProvider')}
        />
      </EmptyState>
    );
  }
  return <LoadingPlaceholder error={detail.error} onRetry={detail.refresh} cardCount={4} />;
}

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../routes/rootStack';
import { ApiError } from '../../services/api/ApiError';
import type { SavedProvider } from '../../shared/domain/diary/savedProvider';
import { RefreshStatus } from './components/RefreshStatus';
import { SaveToggle } from './components/SaveToggle';
import { DetailPlaceholder } from './detail/DetailPlaceholder';
import { ProviderSections } from './detail/ProviderSections';
import { SavedProviderSection } from './detail/SavedProviderSection';
import { ShareContactButton } from './detail/ShareContactButton';
import { SummaryCard } from './detail/SummaryCard';
import { useProviderActions } from './hooks/useProviderActions';
import { useProviderDetail } from './hooks/useProviderDetail';

export function ProviderDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProviderDetail'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { addPractice, removeProvider } = useProviderActions();
  const detail = useProviderDetail(route.params);
  const { provider, saved, error, refresh } = detail;

  // A linked provider is addressed by its practice, so the screen outlives the save toggle.
  const linkedPracticeId = 'providerId' in route.params ? saved?.practiceId : null;
  useEffect(() => {
    if (linkedPracticeId) {
      navigation.replaceParams({ practiceId: linkedPracticeId });
    }
  }, [linkedPracticeId, navigation]);

  if (provider === null) {
    return (
      <Screen title={t('providers.detail.title')} hasBand>
        <DetailPlaceholder detail={detail} />
      </Screen>
    );
  }

  const isPreview = 'isPreview' in route.params && route.params.isPreview === true;
  const savablePractice = isPreview ? null : provider.practice;
  const isManual = saved?.practiceId === null;
  const isUnreachable = error instanceof ApiError && error.kind === 'connection';
  const refreshStatus = (
    <RefreshStatus fetchedAt={provider.fetchedAt} error={error} onRetry={refresh} />
  );

  async function removeAndClose(savedProvider: SavedProvider): Promise<void> {
    if (await removeProvider(savedProvider)) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t(isPreview ? 'providers.detail.previewTitle' : 'providers.detail.title')}
      hasBand={!isPreview}
      onRefresh={isManual ? undefined : refresh}
      footer={
        savablePractice &&
        !saved && (
          <Button
            label={t('providers.detail.save')}
            icon="bookmark-outline"
            variant="outline"
            onPress={() => addPractice(savablePractice)}
          />
        )
      }
      headerActions={
        <>
          <ShareContactButton provider={provider} />
          {isManual && (
            <IconButton
              icon="create-outline"
              label={t('providers.form.editTitle')}
              onPress={() => navigation.navigate('ProviderForm', { providerId: saved.id })}
            />
          )}
          {savablePractice && <SaveToggle practice={savablePractice} container="header" />}
        </>
      }
    >
      {isPreview && (
        <Notice tone="info" icon="eye" message={t('providers.detail.previewMessage')} />
      )}
      <SummaryCard provider={provider} isConnected={isOnline && !isUnreachable} />
      <ProviderSections provider={provider} errorNotice={!!error && refreshStatus} />
      {saved && (
        <SavedProviderSection
          saved={saved}
          canLink={isManual || provider.isRemoved}
          onRemove={() => removeAndClose(saved)}
        />
      )}
      {!error && !provider.isRemoved && refreshStatus}
    </Screen>
  );
}

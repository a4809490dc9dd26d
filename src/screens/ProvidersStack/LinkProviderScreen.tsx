import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { showErrorToast, showToast } from '../../components/common/toast';
import { DirectorySearch } from '../../components/Providers/DirectorySearch';
import type { ScreenProps } from '../../routes/rootStack';
import type { PracticeSummary } from '../../services/api/generated/api.schemas';
import { selectRecord } from '../../shared/redux/diary/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { linkProvider } from '../../shared/redux/practices/providerThunks';
import { selectSavedPracticeIds } from '../../shared/redux/practices/selectors';

export function LinkProviderScreen({
  navigation,
  route,
}: ScreenProps<'LinkProvider'>): ReactElement {
  const { providerId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const provider = useAppSelector(state => selectRecord(state, 'providers', providerId));
  const savedPracticeIds = useAppSelector(selectSavedPracticeIds);

  async function linkPractice(practice: PracticeSummary): Promise<void> {
    if (savedPracticeIds.includes(practice.id)) {
      showErrorToast(t('providers.link.alreadySaved', { name: practice.name }));
      return;
    }
    const isConfirmed = await confirm({
      title: t('providers.link.confirmTitle', { name: practice.name }),
      message: t('providers.link.confirmMessage'),
      confirmLabel: t('providers.link.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await dispatch(linkProvider(providerId, practice));
      showToast(t('providers.link.done'));
      navigation.popTo('ProviderDetail', { providerId });
    } catch {
      showErrorToast(t('records.saveFailed'));
    }
  }

  return (
    <Screen title={t('providers.link.title')}>
      <Text color="textMuted">{t('providers.link.hint')}</Text>
      <DirectorySearch initialQuery={provider?.name} onSelect={linkPractice} />
    </Screen>
  );
}

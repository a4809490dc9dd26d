import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { showToast } from '../../components/common/toast';
import { SendButton } from '../../components/Reception/SendButton';
import { useRunSignedIn } from '../../hooks/useRunSignedIn';
import type { ScreenProps } from '../../routes/rootStack';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { deleteAccount } from '../../shared/redux/account/deleteAccount';
import { signOut } from '../../shared/redux/account/sessionThunks';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { StepHeading } from './components/StepHeading';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const runSignedIn = useRunSignedIn();
  const user = useAppSelector(state => state.account.user);

  // The question comes after a renewed sign-in, which may be that of another account.
  const deletion = useMutation({
    mutationFn: () =>
      runSignedIn(async () => {
        const isConfirmed = await confirm({
          title: t('auth.account.deleteTitle'),
          message: t('auth.account.deleteMessage'),
          confirmLabel: t('auth.account.delete'),
          isDestructive: true,
        });
        if (isConfirmed) {
          await dispatch(deleteAccount());
          navigation.popTo('Tabs');
          showToast(t('auth.account.deleted'));
        }
      }),
  });

  function handleSignOut(): void {
    navigation.goBack();
    void dispatch(signOut());
    showToast(t('auth.account.signedOut'));
  }

  const role = user?.practiceName
    ? t('auth.account.staff', { practiceName: user.practiceName })
    : t('auth.account.patient');

  return (
    <Screen title={t('auth.account.title')} hasBand>
      <Card>
        <StepHeading icon="person" title={user?.email ?? ''} message={role} />
        <Button
          label={t('auth.account.signOut')}
          icon="log-out-outline"
          variant="outline"
          onPress={handleSignOut}
        />
        <Text variant="secondary" color="textMuted">
          {t('auth.account.signOutHint')}
        </Text>
      </Card>
      <Card>
        <Text role="heading" variant="cardTitle">
          {t('auth.account.leave')}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('auth.account.deleteHint')}
        </Text>
        <SendButton
          label={t('auth.account.delete')}
          icon="trash-outline"
          variant="dangerTonal"
          errorMessage={deletion.error && getErrorMessage(deletion.error)}
          isLoading={deletion.isPending}
          onPress={deletion.mutate}
        />
      </Card>
    </Screen>
  );
}

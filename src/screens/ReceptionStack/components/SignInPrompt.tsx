import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Illustration } from '../../../components/common/Illustration';

export function SignInPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<Illustration icon="key" />}
      title={t('reception.signInPrompt.title')}
      message={t('reception.signInPrompt.message')}
    >
      <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}

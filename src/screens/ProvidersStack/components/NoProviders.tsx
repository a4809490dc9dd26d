import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Column';
import { EmptyState } from '../../../components/common/EmptyState';
import { Footnote } from '../../../components/common/Footnote';
import { PracticeIllustration } from './PracticeIllustration';

export function NoProviders(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="md">
      <EmptyState
        illustration={<PracticeIllustration />}
        title={t('providers.list.emptyTitle')}
        message={t('providers.list.emptyMessage')}
      >
        <Button
          label={t('providers.list.find')}
          icon="search"
          onPress={() => navigation.navigate('AddProvider')}
        />
        <Button
          label={t('providers.form.title')}
          variant="outline"
          onPress={() => navigation.navigate('ProviderForm')}
        />
      </EmptyState>
      <Footnote icon="lock-closed" text={t('providers.list.noAccount')} />
    </Column>
  );
}

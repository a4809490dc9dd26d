import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../common/Illustration';
import { Screen } from '../common/Screen';

/** Shown when a screen's record no longer exists, such as after a tap on an old notification. */
export function DeletedRecordScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        illustration={<Illustration icon="trash" tone="neutral" />}
        title={t('diary.missing.title')}
        message={t('diary.missing.message')}
      >
        <Button label={t('common.back')} variant="outline" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

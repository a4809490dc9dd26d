import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { DirectorySearch } from '../../components/Providers/DirectorySearch';
import type { ScreenProps } from '../../routes/rootStack';
import { SaveToggle } from './components/SaveToggle';

export function AddProviderScreen({ navigation }: ScreenProps<'AddProvider'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('providers.add.title')}
      footer={
        <Button
          label={t('providers.form.title')}
          icon="create-outline"
          variant="outline"
          onPress={() => navigation.navigate('ProviderForm')}
        />
      }
    >
      <DirectorySearch
        hasKindFilter
        onSelect={practice => navigation.navigate('ProviderDetail', { practiceId: practice.id })}
        renderTrailing={practice => <SaveToggle practice={practice} container="row" />}
        renderNoResultAction={name =>
          name !== '' && (
            <Button
              label={t('providers.add.enterName', { name })}
              onPress={() => navigation.navigate('ProviderForm', { name })}
            />
          )
        }
      />
    </Screen>
  );
}

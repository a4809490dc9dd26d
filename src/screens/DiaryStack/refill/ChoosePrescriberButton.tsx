import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { OptionSheet } from '../../../components/common/OptionSheet';
import { showErrorToast } from '../../../components/common/toast';
import type { SavedProvider } from '../../../shared/domain/diary/savedProvider';
import { updateRecord } from '../../../shared/redux/diary/recordThunks';
import { selectProviders } from '../../../shared/redux/diary/selectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';

/** Saves one of the saved providers as the prescriber. Without any, it opens the directory. */
export function ChoosePrescriberButton({ medicationId }: { medicationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const providers = useAppSelector(selectProviders);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function savePrescriber({ id, name }: SavedProvider): void {
    dispatch(
      updateRecord('medications', medicationId, { providerId: id, providerName: name }),
    ).catch(() => showErrorToast(t('records.saveFailed')));
  }

  if (providers.length === 0) {
    const openDirectory = (): void => navigation.navigate('AddProvider');
    return <Button label={t('providers.list.find')} onPress={openDirectory} />;
  }
  return (
    <>
      <Button label={t('daily.refill.choosePrescriber')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <OptionSheet
          title={t('diary.medications.prescriber')}
          options={providers.map(provider => ({ value: provider, label: provider.name }))}
          value={undefined}
          onChange={savePrescriber}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

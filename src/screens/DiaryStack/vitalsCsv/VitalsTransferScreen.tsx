import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Column';
import { FileButtons } from '../../../components/common/FileButtons';
import { InfoCard } from '../../../components/common/InfoCard';
import { OptionRow } from '../../../components/common/OptionRow';
import { Screen } from '../../../components/common/Screen';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ScreenProps } from '../../../routes/rootStack';
import { createVitalsFile } from '../../../shared/redux/vitals/vitalsCsvThunks';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { usePickVitalsFile } from './usePickVitalsFile';

export function VitalsTransferScreen({
  route,
  navigation,
}: ScreenProps<'VitalsTransfer'>): ReactElement {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [dialect, setDialect] = useState(useFormatter().language);
  const count = useAppSelector(state => selectProfileRecords(state, 'readings', profileId).length);
  const pickFile = usePickVitalsFile(file =>
    navigation.replace('VitalsImport', { profileId, file }),
  );
  return (
    <Screen title={t('daily.transfer.title')} hasBand>
      <InfoCard
        icon="enter-outline"
        title={t('daily.import.title')}
        text={t('daily.import.introduction')}
      >
        <Button label={t('daily.import.chooseFile')} icon="folder-open" onPress={pickFile} />
      </InfoCard>
      <InfoCard
        icon="exit-outline"
        title={t('daily.export.title')}
        text={count > 0 ? t('daily.export.introduction', { count }) : t('daily.export.empty')}
      >
        {count > 0 && (
          <>
            <Column role="radiogroup" aria-label={t('daily.export.format')}>
              {(['de', 'en'] as const).map(value => (
                <OptionRow
                  key={value}
                  role="radio"
                  label={t(`daily.export.dialects.${value}`)}
                  description={t(`daily.export.examples.${value}`)}
                  isChecked={value === dialect}
                  onPress={() => setDialect(value)}
                />
              ))}
            </Column>
            <FileButtons
              shareVariant="tonal"
              getFile={() => dispatch(createVitalsFile(profileId, dialect))}
            />
          </>
        )}
      </InfoCard>
    </Screen>
  );
}

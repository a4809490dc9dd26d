import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { Illustration } from '../../../components/common/Illustration';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Screen } from '../../../components/common/Screen';
import type { ScreenProps } from '../../../routes/rootStack';
import { MAX_CSV_MEGABYTES } from '../../../shared/domain/vitalsCsv/parseVitalsCsv';
import { DateOrderPrompt } from './DateOrderPrompt';
import { ImportPreviewList } from './ImportPreviewList';
import { usePickVitalsFile } from './usePickVitalsFile';
import { useVitalsImport } from './useVitalsImport';

export function VitalsImportScreen({
  route,
  navigation,
}: ScreenProps<'VitalsImport'>): ReactElement {
  const { profileId, file } = route.params;
  const { t } = useTranslation();
  const { analysis, saving, progress, answerDateOrder } = useVitalsImport(file, profileId);
  const pickFile = usePickVitalsFile(picked =>
    navigation.replace('VitalsImport', { profileId, file: picked }),
  );
  const title = t('daily.import.title');
  const pickButton = <Button label={t('daily.import.chooseOtherFile')} onPress={pickFile} />;
  const result = analysis.data;

  if (analysis.isError) {
    return (
      <Screen title={title}>
        <ErrorState message={t('daily.historyFailed')} onRetry={() => void analysis.refetch()} />
      </Screen>
    );
  }
  if (result === undefined || saving.isPending || saving.isSuccess) {
    const label = t(result ? 'daily.import.saving' : 'daily.import.reading');
    return (
      <Screen title={title}>
        <EmptyState illustration={<Illustration icon="pulse" />} title={label} message={file.name}>
          <ProgressBar label={label} fraction={progress} />
        </EmptyState>
      </Screen>
    );
  }
  if (result.status === 'ambiguousDateOrder') {
    return (
      <Screen title={title}>
        <DateOrderPrompt question={result} onAnswer={answerDateOrder} />
      </Screen>
    );
  }
  if (result.status !== 'parsed') {
    return (
      <Screen title={title}>
        <EmptyState
          illustration={<Illustration icon="alert" tone="warning" />}
          title={t('daily.import.failed')}
          message={t(`daily.import.errors.${result.status}`, { megabytes: MAX_CSV_MEGABYTES })}
        >
          {pickButton}
        </EmptyState>
      </Screen>
    );
  }

  const { readings } = result;
  const openVitals = (): void => navigation.popTo('Vitals', { profileId, type: readings[0]?.type });
  const importButton = (
    <Button
      label={t('daily.import.confirm', { count: readings.length })}
      onPress={() => saving.mutate(readings, { onSuccess: openVitals })}
    />
  );
  return (
    <ImportPreviewList
      preview={result}
      fileName={file.name}
      profileId={profileId}
      footer={readings.length > 0 ? importButton : pickButton}
    />
  );
}

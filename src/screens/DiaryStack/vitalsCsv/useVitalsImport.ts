import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../../components/common/toast';
import type { PickedFile } from '../../../services/device/Files';
import type { DateOrder } from '../../../shared/domain/vitalsCsv/parseTimestamp';
import type { ImportedReading } from '../../../shared/domain/vitalsCsv/parseVitalsCsv';
import {
  analyzeVitalsFile,
  importReadings,
  type ImportAnalysis,
} from '../../../shared/redux/vitals/vitalsCsvThunks';
import { changeDiary } from '../../../shared/redux/diary/recordThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';

interface VitalsImport {
  analysis: UseQueryResult<ImportAnalysis>;
  saving: UseMutationResult<string[], Error, ImportedReading[]>;
  /** Of the analysis or the save that is running, from 0 to 1. */
  progress: number;
  answerDateOrder: (dateOrder: DateOrder) => void;
}

export function useVitalsImport(file: PickedFile, profileId: string): VitalsImport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [dateOrder, answerDateOrder] = useState<DateOrder>();
  const [progress, setProgress] = useState(0);

  const analysis = useQuery({
    queryKey: ['vitalsImport', file.uri, profileId, dateOrder],
    queryFn: () =>
      dispatch(analyzeVitalsFile(file, profileId, { dateOrder, onProgress: setProgress })),
    staleTime: 'static',
    gcTime: 0,
  });

  function undoImport(ids: string[]): void {
    dispatch(changeDiary({ delete: { readings: ids } })).then(
      () => showToast(t('daily.import.undone')),
      () => showErrorToast(t('diary.deleteFailed')),
    );
  }

  const saving = useMutation({
    mutationFn: (readings: ImportedReading[]) => {
      setProgress(0);
      return dispatch(importReadings(readings, profileId, setProgress));
    },
    onSuccess: ids => {
      const undoAction = { label: t('common.undo'), onPress: () => undoImport(ids) };
      showToast(t('daily.import.done', { count: ids.length }), undoAction);
    },
    onError: () => showErrorToast(t('records.saveFailed')),
    gcTime: 0,
  });

  return { analysis, saving, progress, answerDateOrder };
}

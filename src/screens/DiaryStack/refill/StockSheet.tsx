import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { showToast } from '../../../components/common/toast';
import { useFormatter } from '../../../hooks/useFormatter';
import { useZodForm } from '../../../hooks/useZodForm';
import { useDevice } from '../../../services/device/DeviceContext';
import {
  getMedicationLabel,
  stockUnitsSchema,
  type Medication,
} from '../../../shared/domain/diary/medication';
import { NO_REFILL_REQUEST } from '../../../shared/domain/doses/refill';
import { addToStock, getRemainingUnits } from '../../../shared/domain/doses/stock';
import { countTextSchema } from '../../../shared/domain/numberInput';
import { updateRecord } from '../../../shared/redux/diary/recordThunks';
import { useAppDispatch } from '../../../shared/redux/hooks';

export type StockChange = 'newPack' | 'count';

interface StockSheetProps {
  medication: Medication;
  change: StockChange;
  onClose: () => void;
}

const SCHEMAS = {
  newPack: z.object({ units: countTextSchema.pipe(stockUnitsSchema.min(1)) }),
  count: z.object({ units: countTextSchema.pipe(stockUnitsSchema) }),
};

export function StockSheet({ medication, change, onClose }: StockSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { clock } = useDevice();
  const dispatch = useAppDispatch();
  const remainingUnits = getRemainingUnits(medication, clock.getNow());
  const initialUnits = change === 'newPack' ? medication.packSize : remainingUnits;
  const { control, handleSubmit, setError, formState } = useZodForm(SCHEMAS[change], {
    units: initialUnits === null ? '' : formatNumber(initialUnits),
  });

  const saveStock = handleSubmit(async ({ units }) => {
    const now = clock.getNow();
    const fields =
      change === 'newPack'
        ? { stock: addToStock(medication, units, now), packSize: units, ...NO_REFILL_REQUEST }
        : { stock: { units, countedAt: now.toISOString() } };
    try {
      await dispatch(updateRecord('medications', medication.id, fields));
      onClose();
      showToast(t('daily.stock.saved', { units: formatNumber(fields.stock.units) }));
    } catch {
      setError('root', { message: t('records.saveFailed') });
    }
  });

  return (
    <BottomSheet title={t(`daily.stock.${change}`)} onClose={onClose}>
      <Text color="textMuted">{getMedicationLabel(medication)}</Text>
      <FormTextField
        control={control}
        name="units"
        label={t(change === 'newPack' ? 'diary.medications.packSize' : 'diary.medications.stock')}
        hint={
          change === 'newPack'
            ? t('daily.stock.newPackHint', { units: formatNumber(remainingUnits ?? 0) })
            : t('daily.stock.countHint')
        }
        inputMode="decimal"
        isLarge
        selectTextOnFocus
        autoFocus={initialUnits === null}
        onSubmitEditing={() => !formState.isSubmitting && saveStock()}
      />
      {formState.errors.root?.message && (
        <Notice tone="danger" message={formState.errors.root.message} />
      )}
      <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={saveStock} />
    </BottomSheet>
  );
}

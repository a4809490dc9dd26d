import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import {
  GLUCOSE_UNITS,
  type GlucoseUnit,
  type VitalUnit,
} from '../../../shared/domain/diary/vitalReading';

interface GlucoseUnitControlProps {
  value: VitalUnit;
  onChange: (unit: GlucoseUnit) => void;
  container?: 'card' | 'screen';
}

export function GlucoseUnitControl({
  value,
  onChange,
  container,
}: GlucoseUnitControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('diary.vitals.unit')}
      options={GLUCOSE_UNITS.map(unit => ({ value: unit, label: unit }))}
      value={GLUCOSE_UNITS.find(unit => unit === value) ?? null}
      onChange={onChange}
      container={container}
    />
  );
}

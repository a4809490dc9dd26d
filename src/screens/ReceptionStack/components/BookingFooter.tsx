import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/common/Column';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { hasErrorCode } from '../../../services/api/ApiError';
import type { SlotResponse } from '../../../services/api/generated/api.schemas';
import type { PatientInput } from '../../../shared/domain/reception/patient';
import { selectProfiles } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { useDescribeSlot } from '../hooks/useDescribeSlot';
import type { SlotSelection } from '../hooks/useSlotSelection';
import { SubmitButton } from './SubmitButton';

interface BookingFooterProps {
  selection: SlotSelection;
  error: unknown;
  isFeatureEnabled: boolean;
  onConfirm: (slot: SlotResponse) => void;
}

export function BookingFooter({
  selection: { slot, isSlotGone },
  error,
  isFeatureEnabled,
  onConfirm,
}: BookingFooterProps): ReactElement {
  const { t } = useTranslation();
  const describeSlot = useDescribeSlot();
  const isNarrow = useIsNarrow();
  const { control } = useFormContext<PatientInput>();
  const { isSubmitting } = useFormState({ control });
  const profileId = useWatch({ control, name: 'profileId' });
  const profiles = useAppSelector(selectProfiles);
  const name = profiles.length > 1 && profiles.find(({ id }) => id === profileId)?.name;

  // The user's own booking also removes the slot, possibly before its reply arrives.
  const isTaken = hasErrorCode(error, 'slot_taken') || (isSlotGone && !isSubmitting && !error);

  return (
    <>
      {isTaken && (
        <Notice
          tone="danger"
          title={t('errors.codes.slot_taken')}
          message={t('reception.booking.slotGoneHint')}
        />
      )}
      {slot && !isTaken && (
        <Column>
          <Text variant={isNarrow ? 'label' : 'cardTitle'} weight="bold">
            {describeSlot(slot)}
          </Text>
          {!isNarrow && (
            <Text variant="secondary" color="textMuted">
              {name
                ? t('reception.booking.diaryHintNamed', { name })
                : t('reception.booking.diaryHint')}
            </Text>
          )}
        </Column>
      )}
      <SubmitButton
        label={t('reception.booking.confirm')}
        error={isTaken ? null : error}
        isFeatureEnabled={isFeatureEnabled}
        isLoading={isSubmitting}
        disabled={slot === null || isTaken}
        onPress={() => slot && onConfirm(slot)}
      />
    </>
  );
}

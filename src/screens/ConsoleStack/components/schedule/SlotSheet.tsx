import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../../components/common/BottomSheet';
import { Notice } from '../../../../components/common/Notice';
import { Text } from '../../../../components/common/Text';
import { showToast } from '../../../../components/common/toast';
import { markGermanTime } from '../../../../components/Providers/describeProvider';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useNow } from '../../../../hooks/useNow';
import { capitalize } from '../../../../locales/formatter';
import { joinDetails } from '../../../../locales/joinDetails';
import { cancelBooking, deleteSlot } from '../../../../services/api/generated/api';
import type { ScheduleSlot } from '../../../../services/api/generated/api.schemas';
import { useConsoleMutation } from '../../hooks/useConsoleMutation';
import { usePracticeId } from '../../hooks/usePracticeId';
import { PatientDetails } from '../PatientDetails';
import { SubmitFooter } from '../SubmitFooter';

interface SlotSheetProps {
  slot: ScheduleSlot;
  onClose: () => void;
}

/** A slot's details. The sheet names the consequence of its action, so it is the confirmation. */
export function SlotSheet({ slot, onClose }: SlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const practiceId = usePracticeId();
  const now = useNow();
  // A live change must not turn "Delete slot" into "Cancel booking" under the user's finger.
  const [booking] = useState(slot.booking);
  const action = booking ? 'cancelBooking' : 'deleteSlot';
  const mutation = useConsoleMutation({
    mutationFn: async () => {
      await (booking ? cancelBooking(booking.id) : deleteSlot(practiceId, slot.id));
    },
    onSuccess: () => {
      onClose();
      showToast(t(`console.schedule.${action}.done`));
    },
  });
  const hasChanged = slot.booking?.id !== booking?.id && !mutation.isPending;
  const isPastBooking = booking !== null && new Date(slot.start) <= now;
  return (
    <BottomSheet
      title={capitalize(markGermanTime(formatDateTime(slot.start, now, 'berlin'), now))}
      onClose={onClose}
    >
      <Text color="textMuted">
        {joinDetails(slot.label, t('reception.booking.minutes', { minutes: slot.minutes }))}
      </Text>
      {slot.booking && <PatientDetails patient={slot.booking} />}
      {hasChanged && (
        <Notice
          tone="warning"
          message={t(
            slot.booking ? 'console.schedule.justBooked' : 'console.schedule.justCancelled',
          )}
        />
      )}
      {!hasChanged && !isPastBooking && (
        <>
          <Notice message={t(`console.schedule.${action}.hint`)} />
          <SubmitFooter
            label={t(`console.schedule.${action}.label`)}
            variant="dangerTonal"
            mutation={mutation}
            onPress={mutation.mutate}
          />
        </>
      )}
    </BottomSheet>
  );
}

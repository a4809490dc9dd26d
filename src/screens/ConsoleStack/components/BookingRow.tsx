import type { ReactElement } from 'react';
import { Avatar } from '../../../components/common/Avatar';
import { CallButton } from '../../../components/common/CallButton';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { markGermanTime } from '../../../components/Providers/describeProvider';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { capitalize } from '../../../locales/formatter';
import { joinDetails } from '../../../locales/joinDetails';
import type { BookingResponse } from '../../../services/api/generated/api.schemas';

/** Shows the phone number as text too, because a tablet at the desk cannot dial. */
export function BookingRow({ booking }: { booking: BookingResponse }): ReactElement {
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const { patientName, patientEmail, start, label, callbackPhone } = booking;
  return (
    <ListRow
      title={patientName}
      subtitle={joinDetails(
        capitalize(markGermanTime(formatDateTime(start, now, 'berlin'), now)),
        label,
      )}
      leading={<Avatar name={patientName} />}
      trailing={
        callbackPhone ? <CallButton name={patientName} phoneNumber={callbackPhone} /> : undefined
      }
    >
      <Text selectable variant="secondary">
        {callbackPhone || patientEmail}
      </Text>
    </ListRow>
  );
}

import type { ReactElement } from 'react';
import { RecordHeading } from '../../../../components/Reception/RecordHeading';
import { RequestStatusBadge } from '../../../../components/Reception/RequestStatusBadge';
import { REQUEST_TYPE_ICONS } from '../../../../components/Reception/requestTypeIcons';
import type { RequestResponse, RequestType } from '../../../../services/api/generated/api.schemas';
import type { Tone } from '../../../../styles/themes';

interface RequestHeadingProps {
  request: RequestResponse;
  title: string;
  details: string;
}

const TYPE_TONES: Record<RequestType, Tone> = {
  prescription: 'primary',
  referral: 'info',
  appointment: 'accent',
};

export function RequestHeading({
  request: { type, status },
  title,
  details,
}: RequestHeadingProps): ReactElement {
  return (
    <RecordHeading
      icon={REQUEST_TYPE_ICONS[type]}
      tone={TYPE_TONES[type]}
      title={title}
      badge={status !== 'sent' && <RequestStatusBadge status={status} />}
      lines={[details]}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestStatus } from '../../services/api/generated/api.schemas';
import type { Tone } from '../../styles/themes';
import { Badge } from '../common/Badge';

const STATUS_TONES: Record<RequestStatus, Tone> = {
  sent: 'info',
  accepted: 'success',
  declined: 'warning',
  done: 'neutral',
  withdrawn: 'neutral',
};

export function RequestStatusBadge({ status }: { status: RequestStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge hasDot tone={STATUS_TONES[status]} label={t(`reception.statuses.${status}`)} />;
}

import type { IconName } from '../common/Icon';
import type { AbsenceReason } from '../../services/api/generated/api.schemas';

export const ABSENCE_ICONS: Record<AbsenceReason, IconName> = {
  holiday: 'sunny',
  illness: 'thermometer',
  other: 'calendar',
};

import type { RequestType } from '../../services/api/generated/api.schemas';
import type { IconName } from '../common/Icon';

export const REQUEST_TYPE_ICONS: Record<RequestType, IconName> = {
  appointment: 'calendar',
  prescription: 'bandage',
  referral: 'git-branch',
};

import type { IconName } from '../../../components/common/Icon';
import type { DoseStatus } from '../../../shared/domain/doses/doseHistory';
import type { Tone } from '../../../styles/themes';

export const DOSE_STATUSES: DoseStatus[] = ['taken', 'skipped', 'unmarked'];

export const DOSE_STATUS_STYLES: Record<DoseStatus, { icon: IconName; tone: Tone }> = {
  taken: { icon: 'checkmark-circle', tone: 'success' },
  skipped: { icon: 'remove-circle', tone: 'warning' },
  unmarked: { icon: 'ellipse-outline', tone: 'neutral' },
};

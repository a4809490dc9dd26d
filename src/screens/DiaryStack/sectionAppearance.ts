import type { IconName } from '../../components/common/Icon';
import type { Tone } from '../../styles/themes';

/** The icon and colour that a section has on its tile, its rows and its empty state. */
export const SECTION_APPEARANCE = {
  appointments: { icon: 'calendar', tone: 'info' },
  medications: { icon: 'bandage', tone: 'accent' },
  vaccinations: { icon: 'shield-checkmark', tone: 'success' },
  vitals: { icon: 'pulse', tone: 'danger' },
  notes: { icon: 'reader', tone: 'warning' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export type SectionName = keyof typeof SECTION_APPEARANCE;

import type { ReactElement } from 'react';
import type { ProviderKind } from '../../shared/domain/diary/savedProvider';
import type { Tone } from '../../styles/themes';
import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';

const KIND_STYLES: Record<ProviderKind, { icon: IconName; tone: Tone }> = {
  doctor: { icon: 'medical', tone: 'primary' },
  physio: { icon: 'body', tone: 'accent' },
  insurer: { icon: 'shield-checkmark', tone: 'info' },
  selfhelp: { icon: 'people', tone: 'warning' },
  other: { icon: 'business', tone: 'neutral' },
};

interface KindIconProps {
  kind: ProviderKind;
  size?: number;
}

export function KindIcon({ kind, size = 44 }: KindIconProps): ReactElement {
  return <IconCircle {...KIND_STYLES[kind]} size={size} />;
}

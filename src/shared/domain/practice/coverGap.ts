import type { AbsenceResponse, PracticeDetail } from '../../../services/api/generated/api.schemas';
import { OUT_OF_HOURS_NUMBER } from '../emergencyNumbers';
import { getOpenStatus } from './openStatus';

export interface CoverGap {
  cause: 'coverAbsent' | 'noCover';
  /** The number to call instead. */
  phoneNumber: string;
}

/** Returns null if somebody covers during `absence`, or if the provider's kind needs no cover. */
export function findCoverGap(
  practice: PracticeDetail,
  { cover, coverText }: AbsenceResponse,
  now: Date,
): CoverGap | null {
  const phoneNumber = practice.onCallPhone || cover?.onCallPhone || OUT_OF_HOURS_NUMBER;
  if (cover) {
    const isCoverAbsent = getOpenStatus(cover, now).state === 'absent';
    return isCoverAbsent ? { cause: 'coverAbsent', phoneNumber } : null;
  }
  return !coverText && practice.kind === 'doctor' ? { cause: 'noCover', phoneNumber } : null;
}

import type { TFunction } from 'i18next';
import type { RequestType } from '../../../../services/api/generated/api.schemas';

export function listReplyPresets(
  type: RequestType,
  status: 'accepted' | 'declined' | 'done',
  t: TFunction,
): string[] {
  const key = `console.request.presets.${type}.${status}` as const;
  return Object.values(t(key, { returnObjects: true }));
}

/** Puts `preset` at the start of `reply`, in place of another preset. Typed text is kept. */
export function applyPreset(reply: string, preset: string, presets: readonly string[]): string {
  const previousPreset = presets.find(candidate => reply.startsWith(candidate)) ?? '';
  return `${preset} ${reply.slice(previousPreset.length).trim()}`.trim();
}

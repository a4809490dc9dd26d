/** Returns `ids` with `id` at `index`, which is clamped to the list. */
export function moveId(ids: readonly string[], id: string, index: number): string[] {
  'worklet';
  const movedIds = ids.filter(otherId => otherId !== id);
  movedIds.splice(Math.max(0, index), 0, id);
  return movedIds;
}

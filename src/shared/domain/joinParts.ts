/** "Mother · 0171 3920011". Empty parts are left out. */
export function joinParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

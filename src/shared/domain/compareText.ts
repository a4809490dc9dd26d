/** Orders ISO dates and times. On Android each `localeCompare` call creates a native collator. */
export function compareText(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

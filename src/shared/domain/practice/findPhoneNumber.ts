/**
 * An area code, then a subscriber number: either one block with an optional extension, or groups
 * of two to four digits. Digits that follow, such as opening hours, are not part of the match.
 */
const AREA_CODE = String.raw`(?:\+49 ?(?:\(0\) ?)?|\(?0)[1-9]\d{1,4}\)?(?: ?[/–-] ?| )?`;
const SUBSCRIBER = String.raw`(?:\d{5,8}|\d{2,4}(?: \d{2,4}(?![\d.:–-]\d| Uhr)){1,3}|\d{3,4})(?:-\d{1,4})?`;
const PHONE_NUMBER = new RegExp(String.raw`(?:^|\D)(${AREA_CODE}${SUBSCRIBER}|116 ?117)(?!\d)`);

/** Returns the first German phone number in `text`, without the `(0)` that is not dialled. */
export function findPhoneNumber(text: string): string | null {
  return PHONE_NUMBER.exec(text)?.[1]?.replace(/\(0\) ?/, '') ?? null;
}

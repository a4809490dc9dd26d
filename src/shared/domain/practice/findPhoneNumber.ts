/** Three adjacent digits rule out dates and times such as 01.02. and 08-12. */
const PREFIX = String.raw`(?:\+49 ?(?:\(0\) ?)?|\(?0)[1-9]\d`;
const TIME_OF_DAY = String.raw` \d{1,2}(?:[:.]\d|(?:[–-]\d{1,2})? Uhr)`;
const SECOND_NUMBER = String.raw` ?/ ?0[1-9]\d`;
const DIGITS = String.raw`(?:(?!${TIME_OF_DAY}|${SECOND_NUMBER})(?:\)? ?[/–-]? ?)\d){4,11}`;
const PHONE_NUMBER = new RegExp(String.raw`(?:^|\D)(${PREFIX}${DIGITS}|116 ?117)(?!\d)`);

/** Returns the first German phone number in `text`, without the `(0)` that is not dialled. */
export function findPhoneNumber(text: string): string | null {
  return PHONE_NUMBER.exec(text)?.[1]?.replace(/\(0\) ?/, '') ?? null;
}

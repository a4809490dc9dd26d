/** "15 min · Dr. Brandt": joins the details that have a value. */
export function joinDetails(...details: (string | null | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

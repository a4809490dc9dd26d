import { createContext, useContext } from 'react';

export const PracticeIdContext = createContext<string | null>(null);

/** Returns the id of the practice that the signed-in staff member works for. */
export function usePracticeId(): string {
  const practiceId = useContext(PracticeIdContext);
  if (practiceId === null) {
    throw new Error('usePracticeId requires a ConsoleGuard');
  }
  return practiceId;
}

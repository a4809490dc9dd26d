import { z } from 'zod';

export const CODE_LENGTH = 6;
/** The server sends at most one code a minute to an address. */
export const RESEND_DELAY_SECONDS = 60;

export const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .pipe(z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/ })),
});

/** Pasted text may contain spaces, or the whole sentence around the code. */
export function extractCode(text: string): string {
  const completeCode = text.match(/\b\d{3}\s?\d{3}\b/)?.[0];
  return (completeCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

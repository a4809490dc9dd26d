import type { ZodType } from 'zod';

/** Returns the dotted path of each issue that `schema` finds in `input`. */
export function listInvalidFields(schema: ZodType, input: unknown): string[] {
  return schema.safeParse(input).error?.issues.map(issue => issue.path.join('.')) ?? [];
}

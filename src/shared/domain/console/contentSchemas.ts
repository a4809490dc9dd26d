import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema } from '../diary/fields';
import { createIssueParams } from '../validationMessage';

export const CONTENT_LIMITS = { title: 120, newsBody: 4000, description: 1000, reply: 1000 };
export const MAX_FORM_FILE_BYTES = 10 * 1024 * 1024;

export const newsSchema = z.object({
  title: createRequiredTextSchema(CONTENT_LIMITS.title),
  body: createRequiredTextSchema(CONTENT_LIMITS.newsBody),
});

export const replySchema = z.object({ reply: createOptionalTextSchema(CONTENT_LIMITS.reply) });

// Only the server checks that the content is a PDF: a file's name and type prove nothing.
const fileSchema = z
  .object({ uri: z.string(), name: z.string(), mimeType: z.string(), sizeBytes: z.number() })
  .refine(file => file.sizeBytes <= MAX_FORM_FILE_BYTES, {
    params: createIssueParams('errors.codes.file_too_large'),
  });

/** `file` is a picked file, or the name of the one on the server. */
export const formUploadSchema = z.object({
  title: createRequiredTextSchema(CONTENT_LIMITS.title),
  description: createOptionalTextSchema(CONTENT_LIMITS.description),
  file: z
    .union([fileSchema, z.string()])
    .nullable()
    .refine(file => file !== null, { params: createIssueParams('console.forms.fileRequired') }),
});

export type FormValues = z.input<typeof formUploadSchema>;

export function getPickedFile(file: FormValues['file']): z.input<typeof fileSchema> | null {
  return typeof file === 'string' ? null : file;
}

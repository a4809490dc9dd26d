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

/** A null `file` keeps the form's current one. */
export const formEditSchema = z.object({
  title: createRequiredTextSchema(CONTENT_LIMITS.title),
  description: createOptionalTextSchema(CONTENT_LIMITS.description),
  file: fileSchema.nullable(),
});

export const formUploadSchema = formEditSchema.refine(({ file }) => file !== null, {
  path: ['file'],
  params: createIssueParams('console.forms.fileRequired'),
});

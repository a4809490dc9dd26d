import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { core, ZodType } from 'zod';
import { translateIssue } from '../locales/translateIssue';

const parseOptions: core.ParseContext<core.$ZodIssue> = { error: translateIssue };

/** Returns a form whose errors are sentences in the user's language. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, parseOptions),
    defaultValues,
  });
}

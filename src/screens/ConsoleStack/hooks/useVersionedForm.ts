import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';
import { useZodForm } from '../../../hooks/useZodForm';
import { hasErrorCode } from '../../../services/api/ApiError';
import { mergeEdits, type MergeResult } from '../../../shared/domain/console/mergeEdits';
import { useConsoleMutation } from './useConsoleMutation';
import { useLeaveWithToast } from './useLeaveWithToast';

/** The version that the server gives a new item. */
const FIRST_VERSION = 1;

interface Versioned {
  version: number;
}

interface VersionedFormOptions<Values, Update, Item extends Versioned | undefined> {
  /** The latest state that the app knows, or undefined for a new item. */
  item: Item;
  /** Resolves to undefined if the server no longer lists the item. */
  fetchItem: () => Promise<Item | undefined>;
  schema: ZodType<Update, Values>;
  getValues: (item: Item) => Values;
  /** Resolves to the message that confirms the save. */
  save: (update: Update & Versioned) => Promise<string>;
}

export interface EditConflict<Values, Item = unknown> extends MergeResult<Values> {
  savedItem: Item;
  savedValues: Values;
}

export interface VersionedForm<Values extends FieldValues, Update, Item = unknown> {
  form: UseFormReturn<Values, unknown, Update>;
  mutation: { error: Error | null; isPending: boolean; reset: () => void };
  conflict: EditConflict<Values, Item> | null;
  submitForm: () => Promise<void>;
  closeConflict: () => void;
  discardDraft: () => void;
  leaveWithToast: (message?: string) => void;
}

function getVersion(item: Versioned | undefined): number {
  return item?.version ?? FIRST_VERSION;
}

/**
 * A form for data that the server refuses to overwrite from an outdated version. It follows
 * `item` until the user types; after a refusal it merges both edits and reports the colleague's.
 */
export function useVersionedForm<
  Values extends FieldValues,
  Update extends object,
  Item extends Versioned | undefined,
>({
  item,
  fetchItem,
  schema,
  getValues,
  save,
}: VersionedFormOptions<Values, Update, Item>): VersionedForm<Values, Update, Item> {
  const [baseItem, setBaseItem] = useState(item);
  const [conflict, setConflict] = useState<EditConflict<Values, Item> | null>(null);
  const form = useZodForm(schema, getValues(item) as DefaultValues<Values>);
  const { isDirty } = form.formState;
  const leaveWithToast = useLeaveWithToast(isDirty);

  function loadItem(nextItem: Item): void {
    setBaseItem(nextItem);
    form.reset(getValues(nextItem));
  }

  const followItem = useEffectEvent(() => loadItem(item));
  const shouldFollow = !isDirty && getVersion(item) > getVersion(baseItem);
  useEffect(() => {
    if (shouldFollow) {
      followItem();
    }
  }, [shouldFollow]);

  async function saveOrMerge(
    update: Update,
    version: number,
  ): Promise<string | EditConflict<Values, Item>> {
    try {
      return await save({ ...update, version });
    } catch (error) {
      const savedItem = hasErrorCode(error, 'version_conflict') ? await fetchItem() : undefined;
      if (savedItem === undefined) {
        throw error;
      }
      const savedValues = getValues(savedItem);
      const merge = mergeEdits(getValues(baseItem), form.getValues(), savedValues);
      // The other edit may be the user's own earlier attempt, or concern another form.
      return merge.changedFields.length === 0
        ? saveOrMerge(update, getVersion(savedItem))
        : { ...merge, savedItem, savedValues };
    }
  }

  const mutation = useConsoleMutation({
    mutationFn: (update: Update) => saveOrMerge(update, getVersion(baseItem)),
  });

  function handleResult(result: string | EditConflict<Values, Item>): void {
    if (typeof result === 'string') {
      leaveWithToast(result);
      return;
    }
    loadItem(result.savedItem);
    form.reset(result.values, { keepDefaultValues: true });
    setConflict(result);
  }

  return {
    form,
    mutation,
    conflict,
    submitForm: form.handleSubmit(update => mutation.mutate(update, { onSuccess: handleResult })),
    closeConflict: () => setConflict(null),
    discardDraft: () => loadItem(baseItem),
    leaveWithToast,
  };
}

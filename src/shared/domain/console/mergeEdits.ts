export interface MergeResult<Values> {
  /** The draft's changes on top of the colleague's. */
  values: Values;
  /** The fields that the colleague changed, apart from those with the draft's value. */
  changedFields: (keyof Values)[];
  /** The fields that both changed to different values; `values` has the draft's. */
  conflictingFields: (keyof Values)[];
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** A three-way merge of a form's top-level fields. `draft` and `saved` both derive from `base`. */
export function mergeEdits<Values extends object>(
  base: Values,
  draft: Values,
  saved: Values,
): MergeResult<Values> {
  const fields = Object.keys(base) as (keyof Values)[];
  const editedFields = fields.filter(field => !isEqual(base[field], draft[field]));
  const changedFields = fields.filter(
    field => !isEqual(base[field], saved[field]) && !isEqual(draft[field], saved[field]),
  );
  return {
    values: { ...saved, ...Object.fromEntries(editedFields.map(field => [field, draft[field]])) },
    changedFields,
    conflictingFields: changedFields.filter(field => editedFields.includes(field)),
  };
}

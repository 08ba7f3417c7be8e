/**
 * The values of the fields that the user edited. Saving only these keeps another phone's edit of
 * the other fields, and does not round a stored value through its display unit.
 */
export function pickDirtyValues<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(([name]) => dirtyFields[name as keyof Values]);
  return Object.fromEntries(entries) as Partial<Values>;
}

/**
 * Returns the fields of `update` that differ from `record`, or null if none does. Sending only
 * those keeps a form's untouched fields from overwriting an edit made on another phone.
 */
export function pickChangedFields<Update extends object>(
  record: { [Key in keyof Update]?: unknown },
  update: Update,
): Update | null {
  const changedEntries = Object.entries(update).filter(
    ([key, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(record[key as keyof Update]),
  );
  return changedEntries.length > 0 ? (Object.fromEntries(changedEntries) as Update) : null;
}

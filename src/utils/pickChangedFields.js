/**
 * Returns the entries of `fields` that differ from `originalFields`. A PATCH of only these keeps a
 * colleague's concurrent change to any other field.
 */
export function pickChangedFields(originalFields, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(originalFields[name]),
    ),
  );
}

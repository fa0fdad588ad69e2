export function sumField(items, fieldName) {
  return items.reduce((sum, item) => sum + item[fieldName], 0);
}

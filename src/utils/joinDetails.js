/** Returns "Bartender · Harbour Bar", leaving out empty parts. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

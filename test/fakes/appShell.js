export function createFakeAppShell() {
  return {};
}

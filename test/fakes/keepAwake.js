export function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    acquireLock() {
      keepAwake.isActive = true;
      return () => void (keepAwake.isActive = false);
    },
  };
  return keepAwake;
}

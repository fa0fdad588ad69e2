/** Returns an `openSocket` service whose sockets never connect. */
export function createFakeOpenSocket() {
  return jest.fn(() => ({ close: jest.fn() }));
}

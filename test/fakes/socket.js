/** Returns an `openSocket` service. A socket is silent until a test calls `receiveMessage`. */
export function createFakeOpenSocket() {
  return jest.fn(() => ({
    close: jest.fn(),
    receiveMessage(fields) {
      this.onmessage({ data: JSON.stringify({ topics: [], is_delayed: false, ...fields }) });
    },
  }));
}

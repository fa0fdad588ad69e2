export function createFakePrinter() {
  return { printHtml: jest.fn(async () => {}) };
}

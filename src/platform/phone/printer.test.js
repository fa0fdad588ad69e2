import { printAsync, printToFileAsync } from 'expo-print';
import { files } from './files';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    bytes = async () => Uint8Array.of(37);
    delete() {}
  },
}));
jest.mock('./files', () => ({ files: { shareFile: jest.fn() } }));

const createNativeError = (code) => Object.assign(new Error(code), { code });

test('closing the print dialog on iOS is not a failure', async () => {
  printAsync.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

  await expect(printer.printHtml('<p></p>')).resolves.toBeUndefined();
});

test.each(['ERR_PRINTING_JOB_FAILED', 'ERR_PRINT_MANAGER_NOT_AVAILABLE'])(
  '%s is a failure',
  async (code) => {
    printAsync.mockRejectedValue(createNativeError(code));

    await expect(printer.printHtml('<p></p>')).rejects.toMatchObject({ code });
  },
);

test('a PDF is shared under its title, without path characters', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/print.pdf' });

  await printer.sharePdf('<p></p>', 'Check-in list: Bar 1/2');

  expect(files.shareFile).toHaveBeenCalledWith({
    name: 'Check-in-list-Bar-1-2.pdf',
    mimeType: 'application/pdf',
    bytes: Uint8Array.of(37),
  });
});

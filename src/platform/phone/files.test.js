import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { createApiClient } from '../../api/client';
import { files } from './files';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PICKED_URI = 'file:///mock/cache/picked';

const shareExport = (...bytes) =>
  files.shareFile({ name: 'hours.csv', mimeType: 'text/csv', bytes: Uint8Array.from(bytes) });
const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

describe('sharing', () => {
  test('the share sheet gets a file with the name and type of the download', async () => {
    await shareExport(1);

    expect(getSharedFile().name).toBe('hours.csv');
    expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'text/csv' });
  });

  test('a second export with the same name replaces the first', async () => {
    await shareExport(1, 2, 3);

    await shareExport(4);

    expect(await getSharedFile().bytes()).toEqual(Uint8Array.of(4));
  });

  test('deleteDownloads removes a shared file', async () => {
    await shareExport(1);

    await files.deleteDownloads();

    expect(getSharedFile().exists).toBe(false);
  });
});

describe.each([
  ['pickDocument', getDocumentAsync, { name: 'crew', size: 12 }],
  ['pickImage', launchImageLibraryAsync, { fileName: 'crew', fileSize: 12 }],
])('%s', (method, openPicker, asset) => {
  test('resolves to the name, size and file of the choice', async () => {
    openPicker.mockResolvedValue({ canceled: false, assets: [{ ...asset, uri: PICKED_URI }] });

    const { name, size, file } = await files[method]();

    expect([name, size, file.uri]).toEqual(['crew', 12, PICKED_URI]);
  });

  test('resolves to null when cancelled', async () => {
    openPicker.mockResolvedValue({ canceled: true, assets: null });

    await expect(files[method]()).resolves.toBeNull();
  });
});

test("an upload passes the file itself and leaves the multipart header to Expo's fetch", async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const send = jest.fn(async () => ({ ok: true, status: 204, headers: new Headers() }));
  const file = new File(PICKED_URI);

  await createApiClient('https://tentpole.example', send).upload('/media', {
    fields: { purpose: 'site_map' },
    file,
  });

  expect(append.mock.calls).toEqual([
    ['purpose', 'site_map'],
    ['file', file],
  ]);
  expect(send.mock.lastCall[1].body).toBeInstanceOf(FormData);
  expect(send.mock.lastCall[1].headers).toEqual({});
});

import { Platform } from 'react-native';
import { createApiClient } from '../../api/client';
import { fetchResponse } from './fetchResponse';

const api = createApiClient('https://tentpole.example', fetchResponse);

/** Answers like Expo's fetch: after a lost connection only Android's `arrayBuffer` resolves. */
function serveChunks(chunks, { isConnectionLost = false } = {}) {
  const error = new Error('unexpected end of stream');
  const remainingChunks = [...chunks];
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({
    ok: true,
    status: 200,
    headers: new Headers({
      'Content-Type': 'text/csv; charset=utf-8',
      'Content-Disposition': 'attachment; filename="hours.csv"',
    }),
    body: new ReadableStream({
      pull(controller) {
        if (remainingChunks.length > 0)
          controller.enqueue(Uint8Array.from(remainingChunks.shift()));
        else if (isConnectionLost) controller.error(error);
        else controller.close();
      },
    }),
    async arrayBuffer() {
      if (isConnectionLost && Platform.OS === 'ios') throw error;
      return Uint8Array.from(chunks.flat()).buffer;
    },
  });
}

test('a download has the name, the type and every chunk of the response', async () => {
  serveChunks([[1, 2], [3]]);

  await expect(api.download('/export')).resolves.toEqual({
    name: 'hours.csv',
    mimeType: 'text/csv',
    bytes: Uint8Array.of(1, 2, 3),
  });
});

test('a download whose connection is lost fails instead of returning a part', async () => {
  serveChunks([[1, 2]], { isConnectionLost: true });

  await expect(api.download('/export')).rejects.toMatchObject({ code: 'unreachable' });
});

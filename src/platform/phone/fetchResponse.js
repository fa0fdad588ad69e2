import { concatBytes } from '@noble/hashes/utils.js';
import { Platform } from 'react-native';

async function readStream(stream) {
  const reader = stream.getReader();
  const chunks = [];
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
  }
  return concatBytes(...chunks).buffer;
}

/**
 * Calls Expo's fetch. When the connection drops on Android, its `arrayBuffer()` resolves with the
 * bytes received so far and only its body stream fails, so a download is read from the stream.
 */
export async function fetchResponse(url, init) {
  const response = await fetch(url, init);
  if (Platform.OS !== 'android') return response;
  return {
    ok: response.ok,
    status: response.status,
    headers: response.headers,
    json: () => response.json(),
    text: () => response.text(),
    arrayBuffer: () => readStream(response.body),
  };
}

import createClient from 'openapi-fetch';
import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

/**
 * Returns `get`, `post`, `put`, `patch` and `delete`, each called as
 * `get('/projects/{id}', { path, query, body, timeoutMs })` with a path of server/openapi.yaml, and
 * `upload` and `download` for files. All reject with ApiError.
 *
 * `send(url, init)` performs the HTTP request, like fetch.
 */
export function createApiClient(baseUrl, send) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({
    baseUrl,
    querySerializer: { array: { style: 'form', explode: false } },
  });

  async function request(method, pathTemplate, options = {}) {
    const { path, query, body, formData, parseAs, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    // The body bypasses Request: React Native's polyfill cannot hold Expo's file parts.
    const init = {
      method,
      signal: abortController.signal,
      headers: body === undefined ? {} : { 'Content-Type': 'application/json' },
      body: formData ?? JSON.stringify(body),
    };

    let result;
    try {
      result = await client.request(method, pathTemplate, {
        params: { path, query },
        parseAs,
        fetch: ({ url }) => send(url, init),
      });
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError(0);
    } finally {
      clearTimeout(timer);
    }
    if (!result.response.ok) throw new ApiError(result.response.status, result.error);
    return result;
  }

  const createMethod = (method) => async (pathTemplate, options) =>
    (await request(method, pathTemplate, options)).data;

  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),

    /** Posts `fields`, then `file` (from the `files` service), as a multipart form. */
    async upload(pathTemplate, { fields = {}, file, ...options }) {
      const formData = new FormData();
      Object.entries(fields).forEach(([name, value]) => formData.append(name, String(value)));
      formData.append('file', file);
      const transfer = { timeoutMs: TRANSFER_TIMEOUT_MS, formData, ...options };
      return (await request('POST', pathTemplate, transfer)).data;
    },

    /** Returns `{name, mimeType, bytes}`, which `files.shareFile` takes. */
    async download(pathTemplate, options) {
      const transfer = { timeoutMs: TRANSFER_TIMEOUT_MS, parseAs: 'arrayBuffer', ...options };
      const { data, response } = await request('GET', pathTemplate, transfer);
      return {
        name: response.headers.get('Content-Disposition')?.match(/filename="?([^";]+)/)?.[1],
        mimeType: response.headers.get('Content-Type').split(';')[0],
        bytes: new Uint8Array(data),
      };
    },
  };
}

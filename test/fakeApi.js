class FakeResponse {
  constructor(status, body, headers = {}) {
    Object.assign(this, { status, body, headers });
  }
}

/** A handler result with a status other than 200, or with headers. */
export function createResponse(status, body, headers) {
  return new FakeResponse(status, body, headers);
}

/** A handler result in the API's error format. */
export function createRefusal(status, code, message, fields) {
  return createResponse(status, { code, message, fields });
}

function matchesRoute(route, method, pathname) {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${pathname}`);
}

function toFetchResponse(result) {
  const { status, body, headers } =
    result instanceof FakeResponse ? result : createResponse(200, result);
  const content = typeof body === 'string' ? body : JSON.stringify(body ?? null);
  return {
    status,
    ok: status < 400,
    headers: new Headers({ 'Content-Type': 'application/json', ...headers }),
    json: async () => JSON.parse(content),
    text: async () => content,
    arrayBuffer: async () => Uint8Array.from(Buffer.from(content)).buffer,
  };
}

/**
 * Serves canned responses in place of the server. `routes` maps "GET /projects/{id}" to a body, or
 * to a function of `{pathname, query, body, headers}` that returns one. A request for any other
 * route gets no answer until it is aborted.
 */
export function createFakeApi(routes) {
  const requests = [];
  const fakeApi = {
    routes,
    isReachable: true,

    /** Returns the requests that reached `route`. */
    listRequests: (route) =>
      requests.filter(({ method, pathname }) => matchesRoute(route, method, pathname)),

    async fetch(url, { method, headers, body, signal }) {
      if (!fakeApi.isReachable) throw new TypeError('Network request failed');
      const { pathname, searchParams } = new URL(url);
      const parsedBody = typeof body === 'string' ? JSON.parse(body) : body;
      const request = {
        method,
        pathname,
        headers,
        query: Object.fromEntries(searchParams),
        body: parsedBody,
      };
      requests.push(request);

      const exactRoute = `${method} ${pathname}`;
      const route =
        exactRoute in routes
          ? exactRoute
          : Object.keys(routes).find((key) => matchesRoute(key, method, pathname));
      const aborted = new Promise((_resolve, reject) => {
        signal?.addEventListener('abort', () => reject(new Error(`${exactRoute} was aborted`)));
      });
      if (!route) return aborted;
      const handler = routes[route];
      return toFetchResponse(
        await Promise.race([typeof handler === 'function' ? handler(request) : handler, aborted]),
      );
    },
  };
  return fakeApi;
}

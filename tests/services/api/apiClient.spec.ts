import { createApiClient, REQUEST_TIMEOUT_MS } from '~/services/api/apiClient';
import { ApiError, NetworkError } from '~/services/api/errors';

function createClientWithFetch(
  fetchResponse: (request: Request) => Promise<Response>,
) {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((request) => fetchResponse(request as Request));
  return createApiClient('http://127.0.0.1');
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('rejects with the status of an error response', async () => {
  const client = createClientWithFetch(
    async () => new Response('Bad Gateway', { status: 502 }),
  );

  await expect(client.listCommands('secret')).rejects.toEqual(
    new ApiError(502),
  );
});

it("rejects with the status of the server's own 401", async () => {
  const client = createClientWithFetch(async () =>
    Response.json(
      { code: 'unauthorized', message: 'Unauthorized' },
      { status: 401 },
    ),
  );

  await expect(client.listCommands('secret')).rejects.toEqual(
    new ApiError(401),
  );
});

it.each([401, 404])(
  "rejects with NetworkError for a proxy's %i",
  async (status) => {
    const client = createClientWithFetch(
      async () => new Response('no route', { status }),
    );

    await expect(client.listCommands('secret')).rejects.toThrow(NetworkError);
  },
);

it('rejects with NetworkError when the response is not JSON', async () => {
  const client = createClientWithFetch(
    async () => new Response('<html>Wi-Fi login</html>'),
  );

  await expect(client.listCommands('secret')).rejects.toThrow(NetworkError);
});

it('aborts a request after the timeout', async () => {
  jest.useFakeTimers();
  const client = createClientWithFetch(
    ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );

  const request = client.listCommands('secret');
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toThrow(NetworkError);
});

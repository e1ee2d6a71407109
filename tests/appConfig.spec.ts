function loadConfig(nodeEnvironment, serverUrl) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', {
    NODE_ENV: nodeEnvironment,
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  });
  return jest.requireActual('../app.config').default;
}

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([undefined, 'http://bellwren.example'])(
  'rejects the server URL %s in a release build',
  (serverUrl) => {
    expect(() => loadConfig('production', serverUrl)).toThrow(
      'must start with https://',
    );
  },
);

it('accepts an http server URL in a development build', () => {
  const { extra } = loadConfig('development', 'http://localhost:8000');

  expect(extra.serverUrl).toBe('http://localhost:8000');
});

it('removes whitespace and a trailing slash from the server URL', () => {
  const { extra } = loadConfig('production', ' https://bellwren.example/ ');

  expect(extra.serverUrl).toBe('https://bellwren.example');
});

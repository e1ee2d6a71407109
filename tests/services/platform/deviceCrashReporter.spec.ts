jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => 'digest',
}));
jest.mock('expo-secure-store', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

const API_KEY = '0'.repeat(32);
const PRIVATE_VALUES = {
  label: 'Oncology appointment',
  requestText: 'at 6:30 for my custody hearing',
  codeWords: 'maple otter candle river',
  deviceSecret: 'kJ8vQ2xLm9ZpR4tY7wNc',
};
const PRIVATE_TEXT = Object.values(PRIVATE_VALUES).join('\n');
const PRIVATE_PATTERN = /oncology|custody|hearing|otter|kJ8vQ2x/i;

// Bugsnag starts once per module registry.
function startCrashReporter(apiKey) {
  return jest
    .requireActual('~/services/platform/deviceCrashReporter')
    .startCrashReporter(apiKey);
}

const fakeFetch = jest.fn(async () => ({
  ok: true,
  status: 200,
  headers: new Map(),
  text: async () => '',
}));
global.fetch = fakeFetch;

/** Returns the bodies that the real Bugsnag client has passed to `fetch`. */
async function getSentReports() {
  await jest.advanceTimersByTimeAsync(0);
  return fakeFetch.mock.calls
    .filter(([url]) => url.includes('bugsnag'))
    .map(([, { body }]) => body);
}

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  ErrorUtils.setGlobalHandler(() => {});
  fakeFetch.mockClear();
});

describe('with an API key', () => {
  let reportError;

  beforeEach(async () => {
    ({ reportError } = startCrashReporter(API_KEY));
    await jest.advanceTimersByTimeAsync(0);
  });

  it('sends the class and stack of an error', async () => {
    reportError(new RangeError('out of range'));

    const [report] = await getSentReports();
    const [exception] = JSON.parse(report).events[0].exceptions;
    expect(exception.errorClass).toBe('RangeError');
    expect(exception.stacktrace[0].file).toContain(
      'deviceCrashReporter.spec.ts',
    );
  });

  it('sends the code of a native error as its message', async () => {
    const code = 'ERR_SCHEDULE_com.apple.AlarmKit.Alarm_0';
    reportError(Object.assign(new Error(PRIVATE_TEXT), { code }));

    const [report] = await getSentReports();
    expect(JSON.parse(report).events[0].exceptions[0].message).toBe(code);
  });

  describe.each([
    ['a handled error', (error) => reportError(error)],
    [
      'an unhandled error',
      (error) => ErrorUtils.getGlobalHandler()(error, true),
    ],
  ])('for %s', (_description, raiseError) => {
    it.each([
      ['its message', new Error(PRIVATE_TEXT)],
      [
        'its properties',
        Object.assign(new Error(), PRIVATE_VALUES, {
          code: PRIVATE_VALUES.codeWords,
        }),
      ],
      [
        'a stack without frames',
        Object.assign(new Error(), { stack: PRIVATE_VALUES.label }),
      ],
      ['an Error cause', new Error('', { cause: new Error(PRIVATE_TEXT) })],
      ['an object cause', new Error('', { cause: PRIVATE_VALUES })],
      ['a thrown string', PRIVATE_TEXT],
      ['a thrown object', PRIVATE_VALUES],
    ])('sends no private value from %s', async (_source, error) => {
      raiseError(error);

      expect(await getSentReports()).toEqual([
        expect.not.stringMatching(PRIVATE_PATTERN),
      ]);
    });
  });

  it.each([
    ['console output', () => console.warn(PRIVATE_TEXT)],
    ['an earlier error', () => reportError(new Error(PRIVATE_TEXT))],
  ])(
    'sends no breadcrumb with a private value from %s',
    async (_source, exposeValue) => {
      await exposeValue();
      reportError(new Error());

      expect((await getSentReports()).at(-1)).not.toMatch(PRIVATE_PATTERN);
    },
  );
});

it('sends nothing without an API key', async () => {
  startCrashReporter(undefined).reportError(new Error());

  expect(await getSentReports()).toEqual([]);
});

it('does not throw when Bugsnag cannot read the secure store', () => {
  jest.requireMock('expo-secure-store').getItem.mockImplementation(() => {
    throw new Error('keychain is locked');
  });

  expect(() =>
    startCrashReporter(API_KEY).reportError(new Error()),
  ).not.toThrow();
});

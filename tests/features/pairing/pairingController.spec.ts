import { DAY_MS, MINUTE_MS } from '~/domain/zonedTime';
import { createPairingController } from '~/features/pairing/pairingController';
import { PAIRING_LIFETIME_MS } from '~/features/pairing/pairingSession';
import { ApiError, NetworkError } from '~/services/api/errors';
import { createFakeClock } from '~dev/fakes/fakeClock';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { createTestRuntime } from '~tests/support/testRuntime';

function createFixture(services = createFakeServices()) {
  const runtime = createTestRuntime(services);
  const controller = createPairingController(runtime);
  return { controller, getState: controller.store.getState, runtime, services };
}

async function createFixtureWithCodeEntered() {
  const fixture = createFixture();
  await fixture.controller.startSession();
  fixture.services.server.enterCode('Claude', 'claude.ai');
  return fixture;
}

describe('startSession', () => {
  test('maps random values to indexes from 0 to 2047', async () => {
    const { controller, services } = createFixture();
    jest
      .spyOn(services.random, 'getUint16Values')
      .mockReturnValue([0, 2047, 2048, 65_535]);
    const createPairing = jest.spyOn(services.apiClient, 'createPairing');
    await controller.startSession();

    expect(createPairing).toHaveBeenCalledWith(
      expect.any(String),
      [0, 2047, 0, 2047],
    );
  });

  test('draws new indexes after a 409', async () => {
    const { controller, getState, services } = createFixture();
    const createPairing = jest
      .spyOn(services.apiClient, 'createPairing')
      .mockRejectedValueOnce(new ApiError(409));
    await controller.startSession();

    const [firstIndexes, secondIndexes] = createPairing.mock.calls.map(
      ([, wordIndexes]) => wordIndexes,
    );
    expect(getState().status).toBe('shown');
    expect(secondIndexes).not.toEqual(firstIndexes);
  });

  test('stops after three conflicts', async () => {
    const { controller, getState, services } = createFixture();
    const createPairing = jest
      .spyOn(services.apiClient, 'createPairing')
      .mockRejectedValue(new ApiError(409));
    await controller.startSession();

    expect(createPairing).toHaveBeenCalledTimes(3);
    expect(getState().status).toBe('unreachable');
  });

  test.each([DAY_MS, -DAY_MS])(
    'sets a 10 minute deadline when the device clock is off by %d ms',
    async (offsetMs) => {
      const clock = createFakeClock();
      clock.advanceBy(offsetMs);
      const { controller, getState } = createFixture({
        ...createFakeServices(),
        clock,
      });
      await controller.startSession();

      expect(getState().deadline - clock.getNow().instant).toBe(10 * MINUTE_MS);
    },
  );
});

describe('resumeSession', () => {
  test('continues the open session and its deadline after a relaunch', async () => {
    const { getState, services } = await createFixtureWithCodeEntered();
    services.clock.advanceBy(MINUTE_MS);
    const relaunched = createFixture(services);
    await relaunched.controller.resumeSession();

    expect(relaunched.getState()).toMatchObject({
      status: 'code_entered',
      deadline: getState().deadline,
    });
  });

  test('starts a new session if the saved one has ended', async () => {
    const { controller, services } = await createFixtureWithCodeEntered();
    await controller.submitDecision('allow');
    const relaunched = createFixture(services);
    await relaunched.controller.resumeSession();

    expect(relaunched.getState().status).toBe('shown');
  });
});

describe('refreshSession', () => {
  test('treats a 404 as expiry', async () => {
    const { controller, getState, services } =
      await createFixtureWithCodeEntered();
    services.server.getDevice().pairingSessions = [];
    await controller.refreshSession();

    expect(getState().status).toBe('expired');
  });

  test('expires at the deadline while offline', async () => {
    const { controller, getState, services } =
      await createFixtureWithCodeEntered();
    services.network.setAirplaneMode(true);
    services.clock.advanceBy(PAIRING_LIFETIME_MS);
    await controller.refreshSession();

    expect(getState().status).toBe('expired');
  });

  test('stays open when only the device clock passes the deadline', async () => {
    const clock = createFakeClock();
    const { controller, getState } = createFixture({
      ...createFakeServices(),
      clock,
    });
    await controller.startSession();
    clock.advanceBy(DAY_MS);
    await controller.refreshSession();

    expect(getState().status).toBe('shown');
  });

  test('finds an allow whose response was lost', async () => {
    const { controller, getState, services } =
      await createFixtureWithCodeEntered();
    jest
      .spyOn(services.apiClient, 'allowPairing')
      .mockImplementation(async (secret, pairingId) => {
        await services.server.apiClient.allowPairing(secret, pairingId);
        throw new NetworkError();
      });
    await controller.submitDecision('allow');
    await controller.refreshSession();

    expect(getState().status).toBe('allowed');
  });
});

describe('submitDecision', () => {
  test('stores the new connection without a socket event', async () => {
    const { controller, runtime } = await createFixtureWithCodeEntered();
    await controller.submitDecision('allow');
    await new Promise(setImmediate);

    expect(runtime.connectionStore.getState().connections).toMatchObject([
      { assistantName: 'Claude' },
    ]);
  });

  test('reports expiry for an allow that arrives too late', async () => {
    const { controller, getState, services } =
      await createFixtureWithCodeEntered();
    services.clock.advanceBy(PAIRING_LIFETIME_MS);
    await controller.submitDecision('allow');

    expect(getState().status).toBe('expired');
  });
});

describe('endSession', () => {
  test('denies a session that is still being created', async () => {
    const { controller, services } = createFixture();
    await Promise.all([controller.startSession(), controller.endSession()]);

    expect(services.server.getDevice().pairingSessions).toMatchObject([
      { state: 'denied' },
    ]);
  });
});

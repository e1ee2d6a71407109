import { API_PORT, buildDevEnvironment } from '~dev/cli/devSettings';
import { assertPortFree, type Service } from '~dev/cli/supervisor';
import { getLoopbackUrl } from '~dev/stack/ports';
import {
  buildApiOptions,
  buildCeleryOptions,
  isApiHealthy,
} from '~dev/stack/serverProcesses';
import { prepareStorage } from '~dev/stack/storage';

/** Checks the prerequisites, migrates the dev database and returns the services to start. */
export async function prepareServerServices(): Promise<Service[]> {
  await assertPortFree(API_PORT);
  const environment = buildDevEnvironment();
  await prepareStorage(environment);
  return [
    {
      ...buildApiOptions(environment),
      isReady: () => isApiHealthy(getLoopbackUrl(API_PORT)),
    },
    buildCeleryOptions('worker', environment),
    buildCeleryOptions('beat', environment),
  ];
}

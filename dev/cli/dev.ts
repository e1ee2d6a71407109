import { APP_PORT, APP_URL, PUBLIC_URL } from '~dev/cli/devSettings';
import { runCommand } from '~dev/cli/runCommand';
import { prepareServerServices } from '~dev/cli/serverServices';
import {
  assertPortFree,
  type Service,
  superviseServices,
} from '~dev/cli/supervisor';
import { buildExpoOptions } from '~dev/stack/expo';
import { isUrlAvailable } from '~dev/stack/ports';

const READY_MESSAGE = `Bellwren is running. Ctrl-C stops it.
  App        ${APP_URL}
  Connector  ${PUBLIC_URL}/mcp
  Assistant  npm run mcp-client   (in another terminal)`;

const appService: Service = {
  ...buildExpoOptions(['start', '--localhost', '--port', String(APP_PORT)], {
    EXPO_PUBLIC_SERVER_URL: PUBLIC_URL,
  }),
  isReady: () => isUrlAvailable(`${APP_URL}/status`),
};

runCommand(async () => {
  await assertPortFree(APP_PORT);
  const serverServices = await prepareServerServices();
  await superviseServices([...serverServices, appService], READY_MESSAGE);
});

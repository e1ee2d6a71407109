import { PUBLIC_URL } from '~dev/cli/devSettings';
import { runCommand } from '~dev/cli/runCommand';
import { prepareServerServices } from '~dev/cli/serverServices';
import { superviseServices } from '~dev/cli/supervisor';

const READY_MESSAGE = `The Bellwren server is running. Ctrl-C stops it.
  API        ${PUBLIC_URL}
  Connector  ${PUBLIC_URL}/mcp`;

runCommand(async () => {
  await superviseServices(await prepareServerServices(), READY_MESSAGE);
});

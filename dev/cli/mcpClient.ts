import { parseArgs } from 'node:util';

import {
  getCredentialsPath,
  readCredentials,
  writeCredentials,
} from '~dev/cli/credentialsFile';
import { PUBLIC_URL } from '~dev/cli/devSettings';
import { formatToolResult } from '~dev/cli/formatToolResult';
import { runCommand } from '~dev/cli/runCommand';
import {
  parseToolArguments,
  type PropertySchema,
} from '~dev/cli/toolArguments';
import { type Assistant, connectAssistant } from '~dev/mcp/assistant';
import { startRedirectListener } from '~dev/mcp/redirectListener';
import type { ToolResult } from '~dev/mcp/toolResult';

const OPTIONS = {
  name: { type: 'string', default: 'Terminal' },
  server: { type: 'string', default: PUBLIC_URL },
  json: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

const USAGE = `Usage: npm run mcp-client -- [options] [tool] [argument=value ...]

  npm run mcp-client -- create_alarm time=07:00 repeat_days=mon,tue,wed,thu,fri
  npm run mcp-client -- create_alarm delay_minutes=1 kind=leave label="Catch the train"
  npm run mcp-client -- list_alarms
  npm run mcp-client -- update_alarm alarm_id=<id> time=07:15
  npm run mcp-client -- get_alarm_status alarm_id=<id>
  npm run mcp-client -- cancel_alarm alarm_id=<id>

Options:
  --name <name>   Assistant name. Each name signs in separately (default: ${OPTIONS.name.default})
  --server <url>  Server address (default: ${OPTIONS.server.default})
  --json          Print the complete structured result`;

function printSignInSteps(authorizationUrl: URL, name: string): void {
  console.error(`Connect "${name}" to Bellwren:

1. In the app, open Settings > Connections > Show my four words.
2. Open this address and enter the four words:

${authorizationUrl}

3. Check that the two words match, then tap Allow in the app.
`);
}

async function signInAssistant(
  serverUrl: string,
  name: string,
): Promise<Assistant> {
  if (!/^https?:\/\//i.test(serverUrl)) {
    throw new Error(
      `--server must start with http:// or https://, got "${serverUrl}"`,
    );
  }
  await fetch(new URL('/health', serverUrl)).catch(() => {
    throw new Error(
      `No server answers at ${serverUrl}. Start it with: npm run dev`,
    );
  });

  const mcpUrl = new URL('/mcp', serverUrl);
  const credentialsPath = getCredentialsPath(mcpUrl.origin, name);
  const redirectListener = await startRedirectListener();
  return connectAssistant({
    mcpUrl: mcpUrl.href,
    name,
    redirectUrl: redirectListener.url,
    credentials: readCredentials(credentialsPath),
    onCredentialsChange: (credentials) =>
      writeCredentials(credentialsPath, credentials),
    signIn(authorizationUrl) {
      printSignInSteps(authorizationUrl, name);
      return redirectListener.parameters;
    },
  }).finally(redirectListener.close);
}

async function callTool(
  assistant: Assistant,
  toolName: string,
  pairs: string[],
): Promise<ToolResult> {
  const { tools } = await assistant.client.listTools();
  const tool = tools.find(({ name }) => name === toolName);
  if (!tool) {
    const toolNames = tools.map(({ name }) => name).join(', ');
    throw new Error(`tool must be one of ${toolNames}, got "${toolName}"`);
  }
  const properties = (tool.inputSchema.properties ?? {}) as Record<
    string,
    PropertySchema
  >;
  return assistant.callTool(toolName, parseToolArguments(pairs, properties));
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);

  const [toolName, ...pairs] = positionals;
  const assistant = await signInAssistant(values.server, values.name);
  try {
    if (!toolName)
      return console.log(`"${values.name}" is connected.\n\n${USAGE}`);
    const result = await callTool(assistant, toolName, pairs);
    console.log(
      values.json ? JSON.stringify(result, null, 2) : formatToolResult(result),
    );
    if (result.status === 'failed') process.exitCode = 1;
  } finally {
    await assistant.close();
  }
});

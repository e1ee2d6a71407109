import { type Environment, startProcess } from '~dev/stack/managedProcess';
import { ROOT_DIRECTORY } from '~dev/stack/paths';

export function startNpmScript(
  name: string,
  args: string[],
  environment?: Environment,
) {
  return startProcess({
    name,
    executable: 'npm',
    args: ['run', '--silent', name, '--', ...args],
    workingDirectory: ROOT_DIRECTORY,
    environment,
  });
}

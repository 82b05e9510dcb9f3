import { fileURLToPath } from 'node:url';
import { demo } from './commands/demo';
import { serve } from './commands/serve';
import { OperatorError } from './core/errors';

/** The build puts the web export beside this file. */
const webFolder = fileURLToPath(new URL('web', import.meta.url));

const commands = new Map([
  ['serve', () => serve(webFolder)],
  ['demo', () => demo(webFolder)],
]);

try {
  const name = process.argv[2] ?? 'serve';
  const command = commands.get(name);
  if (!command)
    throw new OperatorError(`Unknown command "${name}". Use one of: ${[...commands.keys()].join(', ')}.`);
  await command();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}

import { fileURLToPath } from 'node:url';
import { HELP } from './commands/help';
import { explain, OperatorError } from './core/errors';
import { withSmallHeap } from './core/memory';
import { RELEASE } from './core/release';

/** The build puts the web export beside this file. */
const webFolder = fileURLToPath(new URL('web', import.meta.url));

interface Command {
  takesArgument?: true;
  /** Only the one asked for is loaded, so that a server holds none of the others' libraries. */
  load(): Promise<(argument?: string) => unknown>;
}

const commands = new Map<string, Command>([
  ['serve', { load: async () => (await import('./commands/serve')).serve.bind(null, webFolder) }],
  ['demo', { load: async () => (await import('./commands/demo')).demo.bind(null, webFolder) }],
  ['backup', { takesArgument: true, load: async () => (await import('./commands/backup')).backup }],
  ['restore', { takesArgument: true, load: async () => (await import('./commands/backup')).restore }],
  ['test-mail', { takesArgument: true, load: async () => (await import('./commands/test-mail')).testMail }],
]);

async function main(words: string[]): Promise<unknown> {
  const [name = 'serve', ...rest] = words;
  if (name === 'help' || words.some((word) => /^(-h|--help)$/.test(word))) return console.log(HELP);
  if (/^(version|-v|--version)$/.test(name)) return console.log(RELEASE);
  const command = commands.get(name);
  if (!command || rest.length > (command.takesArgument ? 1 : 0) || rest[0]?.startsWith('-')) {
    throw new OperatorError(`Unknown command "${words.join(' ')}".\n\n${HELP}`);
  }
  return (await withSmallHeap(command.load))(rest[0]);
}

// A closed terminal, or a log on a full disk, must not end the server.
for (const output of [process.stdout, process.stderr]) output.on('error', () => undefined);

try {
  await main(process.argv.slice(2));
  // The embedded engine leaves an exit code of its own, and a timer.
  process.exit(0);
} catch (error) {
  console.error(explain(error) ?? error);
  process.exit(1);
}

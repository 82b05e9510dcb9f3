import { systemCode } from './errors';

/**
 * Logs where a failure happened and its kind. Messages are left out: databases and mail relays quote
 * people's addresses and text in them.
 */
export function logFailure(where: string, error: unknown): void {
  const { name = 'Error', stack = '' } = error instanceof Error ? error : {};
  const frames = stack.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  console.error(
    [`${new Date().toISOString()} ${where} failed: ${name} ${systemCode(error)}`, ...frames].join('\n'),
  );
}

import type { Reading } from '@resident/contract/reading';

/** Takes a bare host, or a whole link from an invitation. It is https unless it says otherwise. */
export function readServerAddress(typed: string): Reading<string> {
  const [, scheme = 'https://', host] =
    /^(https?:\/\/)?([^\s/?#@:]+(?::\d+)?)(?:[/?#]\S*)?$/.exec(typed.trim().toLowerCase()) ?? [];
  return host ? { value: scheme + host } : { problem: { code: 'server_unknown' } };
}

import type { Home } from '@resident/contract/schemas';

export const NextEvent = (_props: { home: Home }) => null;

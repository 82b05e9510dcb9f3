import type { Home } from '@resident/contract/schemas';

export const NewestPosts = (_props: { home: Home }) => null;

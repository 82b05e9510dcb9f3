import type { Home } from '@resident/contract/schemas';

export const NextBooking = (_props: { home: Home }) => null;

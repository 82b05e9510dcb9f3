export const MAX_EVENT_DAYS = 90;
export const MAX_CAPACITY = 10_000;

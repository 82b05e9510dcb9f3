export const eventsOnHome = {};

export const bookingsOnHome = {};

export const invoicesOnHome = {};

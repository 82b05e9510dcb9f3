export const signaturesOnHome = {};

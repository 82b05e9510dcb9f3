export const en = {};

export const da: typeof en = {};

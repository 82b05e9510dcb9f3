export const postsOnHome = {};

export const recurring = {};

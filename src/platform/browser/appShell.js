export const appShell = {};

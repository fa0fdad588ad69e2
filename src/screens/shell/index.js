export const shellFeature = {};

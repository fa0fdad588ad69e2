export const clockFeature = {};

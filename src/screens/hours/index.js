export const hoursFeature = {};

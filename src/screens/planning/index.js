export const planningFeature = {};

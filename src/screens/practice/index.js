export const practiceFeature = {};

export const setupFeature = {};

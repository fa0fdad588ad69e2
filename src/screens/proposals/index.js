export const proposalsFeature = {};

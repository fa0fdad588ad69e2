export const kioskFeature = {};

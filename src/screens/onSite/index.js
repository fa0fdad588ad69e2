export const onSiteFeature = {};

export const auditFeature = {};

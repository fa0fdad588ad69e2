export const payrollFeature = {};

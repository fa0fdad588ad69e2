export const myShiftsFeature = {};

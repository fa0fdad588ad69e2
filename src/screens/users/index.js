export const usersFeature = {};

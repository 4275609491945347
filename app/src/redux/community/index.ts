export const communityEntries = {};

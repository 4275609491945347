export const community = {};

export const communityErrors = {};

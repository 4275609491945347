export const kitEntries = {};

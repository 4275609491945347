/** The list without the id if it held it, and with it if not. */
export const toggled = (ids: string[], id: string): string[] =>
  ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id];

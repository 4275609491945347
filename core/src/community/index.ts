export * from './coordinates.ts';
export * from './events.ts';
export * from './lists.ts';
export * from './news.ts';
export * from './shelters.ts';
export * from './threads.ts';

// Shared by Vitest, Playwright and the benchmarks, so it imports none of them.
export * from './client.ts';
export * from './clock.ts';
export * from './installed.js';
export * from './services.ts';
export * from './testServer.ts';

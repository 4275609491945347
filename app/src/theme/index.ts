export * from './metrics';
export * from './palette';
export * from './platformText';

export * from './api';
export * from './errors';
export * from './http';
export * from './realtime';

export * from './measures';
export * from './periods';

export * from './brand';
export * from './tokens';

export * from './messages';
export * from './shared';
export * from './translator';

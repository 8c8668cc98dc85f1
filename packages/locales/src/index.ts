export * from './figure-words';
export * from './messages';
export * from './shared';
export * from './translator';

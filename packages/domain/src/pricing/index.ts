export * from './discount';
export * from './price-design';
export * from './price-quote';

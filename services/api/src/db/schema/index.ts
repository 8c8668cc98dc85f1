export * from './accounts';
export * from './catalogue';
export * from './figures';
export * from './leads';
export * from './orders';
export * from './plumbing';
export * from './quotes';

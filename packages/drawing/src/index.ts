export * from './draw-design';
export * from './grid';
export * from './layout';
export * from './legend';
export * from './palette';
export type { Box, Picture, Shape } from './shapes';
export * from './svg';

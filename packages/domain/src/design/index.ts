export { ACROSS, type Axis, FRAME_SIZE, PANE_SIZE } from './axis';
export * from './dividers';
export * from './edits';
export * from './history';
export * from './model';
export * from './operation';
export * from './validate';

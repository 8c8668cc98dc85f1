export * from './emitter';
export * from './seed';
export * from './stand-in';

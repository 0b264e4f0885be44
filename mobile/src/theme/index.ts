export * from './context';
export * from './derived';
export * from './metrics';
export * from './palette';
export * from './symbols';

export * from './facts';
export * from './property';
export * from './record';
export * from './sale';

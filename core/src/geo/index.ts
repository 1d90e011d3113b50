export * from './distance';
export * from './grid';
export * from './place';
export * from './states';
export * from './zip';

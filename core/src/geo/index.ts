export * from './distance';
export * from './states';
export * from './zip';

export * from './format';
export * from './parse';
export * from './ranges';
export * from './round';

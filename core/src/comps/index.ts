export * from './arv';
export * from './comp';
export * from './filters';
export * from './select';

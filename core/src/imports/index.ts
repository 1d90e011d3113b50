export * from './choices';
export * from './fields';
export * from './limits';
export * from './place';

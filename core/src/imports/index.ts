export * from './choices';
export * from './fields';
export * from './limits';
export * from './place';
export * from './report';
export * from './upload';

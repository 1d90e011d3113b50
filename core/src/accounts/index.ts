export * from './security';
export * from './user';

export * from './arv-spread';
export * from './entry';
export * from './mentions-address';
export * from './shared-deal';

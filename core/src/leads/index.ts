export * from './arrange';
export * from './buy-box';
export * from './lead';
export * from './limits';
export * from './listing';
export * from './match';
export * from './preview';
export * from './wording';

export * from './fundable-offer';
export * from './cautions';

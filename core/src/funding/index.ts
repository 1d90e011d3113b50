export * from './fundable-offer';

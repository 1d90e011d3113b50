export * from './accuracy';
export * from './estimate';

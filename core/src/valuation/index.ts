export * from './accuracy';
export * from './estimate';
export * from './resales';
export * from './wording';

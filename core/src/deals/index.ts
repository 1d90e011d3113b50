export * from './cash';
export * from './comp-effects';
export * from './financing';
export * from './offer';
export * from './profit';
export * from './rehab';
export * from './search';
export * from './worksheet';

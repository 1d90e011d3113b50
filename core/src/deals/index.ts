export * from './financing';
export * from './profit';
export * from './rehab';
export * from './worksheet';

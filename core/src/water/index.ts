export * from './budgets';
export * from './intervals';
export * from './projectTime';
export * from './recommend';
export * from './volume';

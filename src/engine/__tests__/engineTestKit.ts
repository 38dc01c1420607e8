export * from './assertions';
export * from './replay';

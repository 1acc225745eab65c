export * from './plan';
export * from './target';

export { cacheKeyOf, type Api, type InputArgs } from './api';
export { ApiError, failedWith, type FailureCode } from './api-error';
export { createClient, type Client } from './create-client';
export { createStore } from './store';
export { readJson } from './stored-json';

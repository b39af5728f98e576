export { type ApiClient, createApiClient } from './api-client';
export { ApiError, getErrorCode, UnreachableError } from './errors';

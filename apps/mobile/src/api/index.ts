export { type ApiClient, assertBackendSuccess, createApiClient } from './api-client';
export { ApiError, getErrorCode, UnreachableError } from './errors';

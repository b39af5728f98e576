export { ApiError } from './api-error';
export { createFileResponse } from './file-response';
export { defineRateLimit } from './rate-limit';
export { definePublicRoute, defineRoute, type Route } from './route';
export { createSessionToken, type SessionUser } from './sessions';

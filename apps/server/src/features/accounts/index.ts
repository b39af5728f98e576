export { createUser, findUserByEmail, generateForwardingAddress, type User } from './users';

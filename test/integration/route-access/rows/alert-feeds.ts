import { SIGNED_IN } from '../access-levels';

export default [{ route: 'GET /alert-feeds', expected: SIGNED_IN }];

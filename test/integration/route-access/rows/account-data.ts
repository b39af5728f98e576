import { SIGNED_IN } from '../access-levels';

export default [
  { route: 'GET /account/export', expected: SIGNED_IN },
  { route: 'DELETE /account', expected: SIGNED_IN },
];

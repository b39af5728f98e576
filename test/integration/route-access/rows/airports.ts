import { SIGNED_IN } from '../access-levels';

export default [
  { route: 'GET /airports', expected: SIGNED_IN, buildRequest: () => ({ searchParams: { q: 'fra' } }) },
];

import { PUBLIC } from '../access-levels';

export default [
  { route: 'GET /airports', expected: PUBLIC, buildRequest: () => ({ searchParams: { q: 'fra' } }) },
];

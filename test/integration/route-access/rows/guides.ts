import { SIGNED_IN } from '../access-levels';

export default [
  {
    route: 'GET /guides',
    expected: SIGNED_IN,
    buildRequest: () => ({ path: 'guides?name=Tampere&lat=61.5&lng=23.79&locale=en' }),
  },
];

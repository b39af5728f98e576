import { SIGNED_IN } from '../access-levels';

export default [
  {
    route: 'PUT /push-token',
    expected: SIGNED_IN,
    buildRequest: () => ({ json: { token: 'ExponentPushToken[a]' } }),
  },
];

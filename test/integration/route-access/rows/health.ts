import { PUBLIC } from '../access-levels';

export default [
  { route: 'GET /health', expected: PUBLIC },
  { route: 'GET /ready', expected: PUBLIC },
  {
    route: 'POST /crash-reports',
    expected: PUBLIC,
    buildRequest: () => ({
      json: { appVersion: '1.0.0', platform: 'ios', errorName: 'TypeError', frames: [] },
    }),
  },
];

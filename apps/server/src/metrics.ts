import { Gauge, Histogram } from 'prom-client';

export const requestDuration = new Histogram({
  name: 'http_request_duration_seconds',
  help: 'Duration of API requests',
  labelNames: ['method', 'route', 'status'],
});

export const providerLastSuccess = new Gauge({
  name: 'provider_last_success_timestamp_seconds',
  help: 'When this process last received a successful response from a provider',
  labelNames: ['provider'],
});

export const jobCount = new Gauge({
  name: 'jobs',
  help: 'Jobs that are due and not started (backlog), or that have used all their attempts (failed)',
  labelNames: ['name', 'state'],
});

import { defineScheduledJob } from '../../jobs';
import { matchOpenIncidents } from './match-incidents';

export const matchIncidentsJob = defineScheduledJob(
  { name: 'match-incidents', schedule: '* * * * *' },
  matchOpenIncidents,
);

import type { Clock } from '../../ports/clock';
import type { ProviderOptions } from '../provider-client';

export interface SourceOptions extends Pick<ProviderOptions, 'baseUrl' | 'operatorContact' | 'timeoutMs'> {
  clock: Clock;
}

import { Resolver } from 'node:dns/promises';
import { SECOND_MS } from '@business-travel/domain/time';
import type { Config } from '../config';
import type { DnsResolver } from '../ports/dns-resolver';

export function createDnsResolver({ INBOUND_SMTP_DNS_SERVER }: Config): DnsResolver {
  const resolver = new Resolver({ timeout: 3 * SECOND_MS, tries: 2 });
  if (INBOUND_SMTP_DNS_SERVER) resolver.setServers([INBOUND_SMTP_DNS_SERVER]);
  return {
    resolveRecords(name, recordType) {
      switch (recordType) {
        case 'TXT':
          return resolver.resolveTxt(name);
        case 'MX':
          return resolver.resolveMx(name);
        case 'A':
          return resolver.resolve4(name);
        case 'AAAA':
          return resolver.resolve6(name);
        case 'PTR':
          return resolver.resolvePtr(name);
        default:
          return Promise.reject(new RangeError(`recordType (${recordType}) is not used by SPF or DKIM`));
      }
    },
  };
}

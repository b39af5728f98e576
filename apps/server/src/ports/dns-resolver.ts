import type { DNSResolver } from 'mailauth';

export interface DnsResolver {
  /** Looks up the SPF and DKIM records of a sender. A missing record rejects with the code `ENOTFOUND`. */
  resolveRecords: DNSResolver;
}

import type { DNSResolver } from 'mailauth';

export interface ImportProviders {
  /** Looks up the SPF and DKIM records of a sender. A missing record rejects with the code `ENOTFOUND`. */
  dnsResolver: { resolveRecords: DNSResolver };
}

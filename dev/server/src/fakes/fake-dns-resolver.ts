const LOOPBACK_SPF_RECORD = 'v=spf1 ip4:127.0.0.0/8 ip6:::1 -all';

/** Never queries the network. Every domain allows loopback senders unless `txtRecords` has an entry for it. */
export class FakeDnsResolver {
  readonly txtRecords = new Map<string, string | Error>();

  readonly resolveRecords = (name: string, recordType: string): Promise<string[][]> => {
    const record = this.txtRecords.get(name) ?? (name.includes('_') ? undefined : LOOPBACK_SPF_RECORD);
    if (recordType !== 'TXT' || record === undefined) {
      return Promise.reject(
        Object.assign(new Error(`name (${name}) has no ${recordType} record`), { code: 'ENOTFOUND' }),
      );
    }
    return record instanceof Error ? Promise.reject(record) : Promise.resolve([[record]]);
  };
}

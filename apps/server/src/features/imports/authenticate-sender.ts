import { authenticate } from 'mailauth';
import type { ServerContext } from '../../context';
import { SmtpError } from './smtp-error';

export interface SmtpClient {
  ip: string;
  helo: string;
  /** The address of MAIL FROM. */
  sender: string;
}

export interface Author {
  /** The address of the From header, in lower case. */
  address: string;
  isVerified: boolean;
}

/** The From header is verified by an SPF or DKIM pass for its own domain, whether or not that has a DMARC policy. */
export async function authenticateSender(
  { config, adapters }: ServerContext,
  message: Buffer,
  client: SmtpClient,
): Promise<Author> {
  const { dkim, spf } = await authenticate(message, {
    ...client,
    mta: config.FORWARDING_DOMAIN,
    resolver: adapters.dnsResolver.resolveRecords,
    disableArc: true,
    disableBimi: true,
    disableDmarc: true,
  });
  const [address = '', ...otherAddresses] = dkim.headerFrom.map((from) => from.toLowerCase());
  const domain = address.slice(address.lastIndexOf('@') + 1);
  const isSpfAligned = spf && `.${spf.domain.toLowerCase()}`.endsWith(`.${domain}`);
  const alignedResults = [
    ...(isSpfAligned ? [spf.status.result] : []),
    // An undersized signature leaves the end of the body unsigned.
    ...dkim.results
      .filter(({ status }) => status.aligned && !status.underSized)
      .map(({ status }) => status.result),
  ];
  const isVerified = otherAddresses.length === 0 && alignedResults.includes('pass');
  if (!isVerified && alignedResults.includes('temperror'))
    throw new SmtpError(451, 'DNS lookup of the sender failed');
  return { address, isVerified };
}

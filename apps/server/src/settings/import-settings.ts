import * as v from 'valibot';
import { PortSettingSchema } from '../config-schemas';

export const IMPORT_SETTINGS = {
  INBOUND_SMTP_HOST: v.optional(v.string(), '127.0.0.1'),
  INBOUND_SMTP_PORT: v.optional(PortSettingSchema, '2525'),
  /** PEM files. The listener offers STARTTLS when both are set. */
  INBOUND_SMTP_CERTIFICATE_FILE: v.optional(v.string()),
  INBOUND_SMTP_KEY_FILE: v.optional(v.string()),
  /** Replaces the system's DNS servers for SPF and DKIM look-ups. */
  INBOUND_SMTP_DNS_SERVER: v.optional(v.pipe(v.string(), v.ip('must be an IP address'))),
};

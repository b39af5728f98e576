import type { Locale } from '@business-travel/domain/locales';
import type { Instant } from '@business-travel/domain/time';
import type { OidcChecks, OidcProvider } from '../../ports/oidc-client';

export interface Company {
  id: string;
  name: string;
  travelDeskPhone: string | null;
}

declare module '../../database/tables' {
  interface Tables {
    companies: Company;
    invitations: { id: string; companyId: string; email: string; isManager: boolean; expiresAt: Instant };
    /** Addresses that single sign-on admits only with a new invitation. A row outlives its account. */
    removedMembers: { companyId: string; emailHash: string };
    ssoProviders: OidcProvider & { companyId: string };
    ssoDomains: { domain: string; companyId: string };
    ssoIdentities: { issuer: string; subject: string; userId: string };
    ssoAttempts: OidcChecks & { companyId: string; appChallenge: string; locale: Locale; expiresAt: Instant };
    ssoCodes: { codeHash: string; userId: string; appChallenge: string; expiresAt: Instant };
  }
}

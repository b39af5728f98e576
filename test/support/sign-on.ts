import { startIdentityProvider } from '@business-travel/dev-server/src/identity-provider';
import { seedSingleSignOn } from '@business-travel/dev-server/src/seed/companies';
import { createTestCompany } from './companies';

/** A company with its own e-mail domain and a running provider. The caller stops `provider`. */
export async function createSignOnCompany(server) {
  server.context.config.PUBLIC_URL = server.url;
  const company = await createTestCompany(server);
  const provider = await startIdentityProvider(server.url);
  const domain = `${company.id}.example.com`;
  await seedSingleSignOn(server.context, company.manager.userId, domain, provider);
  return { ...company, domain, provider };
}

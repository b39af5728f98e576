import type { AuthCodePurpose } from '@business-travel/domain/auth';
import type { Instant } from '@business-travel/domain/time';

declare module '../../database/tables' {
  interface Tables {
    authCodes: {
      email: string;
      purpose: AuthCodePurpose;
      codeHash: string;
      attemptCount: number;
      expiresAt: Instant;
    };
  }
}

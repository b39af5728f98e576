/** A token is deleted with its session. */
export interface PushToken {
  token: string;
  userId: string;
  sessionTokenHash: string;
}

declare module '../../database/tables' {
  interface Tables {
    pushTokens: PushToken;
  }
}

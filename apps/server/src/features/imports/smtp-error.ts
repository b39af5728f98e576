/** The sending server retries after a 4xx `responseCode`, and bounces the mail after a 5xx one. */
export class SmtpError extends Error {
  readonly responseCode: number;

  constructor(responseCode: number, message: string) {
    super(message);
    this.responseCode = responseCode;
  }
}

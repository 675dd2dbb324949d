/** WebAuthn options in their JSON form, passed on as the server made them. */
export interface PasskeyOptions {
  challenge: string;
}

/** Each call gives the credential in its JSON form, or null if the user cancelled. */
export interface Passkeys {
  isSupported(): boolean;
  create(options: PasskeyOptions): Promise<object | null>;
  get(options: PasskeyOptions): Promise<object | null>;
}

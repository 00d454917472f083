export interface Credentials {
  token: string;
  userId: string;
}

export interface TokenStore {
  /** Resolves to null when signed out. Rejects when the keychain cannot be read. */
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

export type TokenStorage = {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

/** What an entry point hands to the app. */
export type Services = {
  apiUrl: string;
  tokenStorage: TokenStorage;
  generateId(): string;
};

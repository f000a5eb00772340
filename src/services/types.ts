export type TokenStorage = {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export type FileSharing = {
  shareFile(file: { name: string; mediaType: string; content: ArrayBuffer }): Promise<void>;
};

/** What an entry point hands to the app. */
export type Services = {
  apiUrl: string;
  tokenStorage: TokenStorage;
  fileSharing: FileSharing;
  generateId(): string;
};

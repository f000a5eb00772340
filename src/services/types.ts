export type TokenStorage = {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export type FileSharing = {
  shareFile(file: { name: string; mediaType: string; content: ArrayBuffer }): Promise<void>;
};

/** After `timeout`, the card may or may not have been charged. */
export type ChargeOutcome = 'approved' | 'declined' | 'timeout';

export type PaymentTerminal = {
  chargeCard(amountCents: number): Promise<{ outcome: ChargeOutcome; reference?: string }>;
};

/** A receipt printer that takes ESC/POS. */
export type PrinterService = {
  /** Rejects if the printer cannot be reached. */
  printBytes(bytes: Uint8Array): Promise<void>;
  getStatus(): Promise<'ready' | 'offline'>;
};

export type PrintDialog = { printHtml(html: string): Promise<void> };

export type PickedFile = {
  name: string;
  sizeBytes?: number;
  /** A part for `FormData`: a Blob in a browser, or a local file's descriptor on a phone. */
  content: Blob | { uri: string; name: string; type: string };
};

/** Each resolves to null when the user cancels. */
export type FilePicker = {
  pickImage(): Promise<PickedFile | null>;
  pickDocument(): Promise<PickedFile | null>;
  pickSpreadsheet(): Promise<PickedFile | null>;
};

/** What an entry point hands to the app. */
export type Services = {
  apiUrl: string;
  filePicker: FilePicker;
  tokenStorage: TokenStorage;
  fileSharing: FileSharing;
  paymentTerminal: PaymentTerminal;
  /** Returns null on a platform that cannot reach network printers. */
  createNetworkPrinter(address: string): PrinterService | null;
  printDialog: PrintDialog;
  generateId(): string;
};

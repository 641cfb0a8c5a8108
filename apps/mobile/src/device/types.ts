export interface TextFileInfo {
  name: string;
  sizeBytes: number;
  modifiedAt: number;
}

/** A flat directory of text files. Synchronous, so that a screen's first render has its data. */
export interface TextFileStore {
  read(name: string): string | null;
  /** Replaces the file whole or not at all. */
  write(name: string, text: string): void;
  remove(name: string): void;
  list(): TextFileInfo[];
}

/** The services that need a phone. */
export interface DeviceServices {
  textFiles: TextFileStore;
  /** Resolves with null when the user closes the account chooser. */
  requestGoogleIdToken(): Promise<string | null>;
  /** Resolves when the payer is back in the app, whatever happened in the wallet. */
  openWallet(payUrl: string): Promise<void>;
}

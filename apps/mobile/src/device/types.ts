import type { ComponentType } from 'react';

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

interface SharedFile {
  name: string;
  mimeType: string;
  content: { url: string } | { data: string; encoding: 'utf8' | 'base64' };
}

export interface SharingService {
  /** Saves the file on the phone and opens the system's share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Removes the files that `shareFile` saved. */
  removeFiles(): void;
}

/** Dates are in the device's zone. The picker is open while it is rendered. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onClose(picked: Date | null): void;
}

/** The services that need a phone. */
export interface DeviceServices {
  textFiles: TextFileStore;
  sharing: SharingService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Resolves with null when the user closes the account chooser. */
  requestGoogleIdToken(): Promise<string | null>;
  /** Resolves when the payer is back in the app, whatever happened in the wallet. */
  openWallet(payUrl: string): Promise<void>;
}

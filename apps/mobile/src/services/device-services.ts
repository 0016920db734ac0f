import type { DayNumber, WeekStart } from '@habit/core';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** Synchronous storage without transactions. `set` throws when the value was not stored. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface Clock {
  /** Milliseconds since the epoch. */
  getTimestamp(): number;
  /** The IANA name of the phone's current zone. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface Lifecycle {
  /** Reports moves between foreground and background. On Android a permission dialog is one too. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Network {
  /** Reports the current state, then each change. An unknown state counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Haptics {
  play(effect: 'selection' | 'impact' | 'success'): void;
}

/** Secrets stay on this phone, and do not outlive the installation. */
export interface SecureStorage {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  content: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Opens the share sheet. It resolves whether the user shares or cancels. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface DatePickerProps {
  label: string;
  value: DayNumber;
  minDay?: DayNumber;
  maxDay: DayNumber;
  weekStart: WeekStart;
  onChange: (day: DayNumber) => void;
  onClose: () => void;
}

export interface TimePickerProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
  onClose: () => void;
}

/** A picker is open while mounted: inline on iOS, and as a dialog that calls `onClose` on Android. */
export interface Pickers {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

export interface System {
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens `url` in the browser. Resolves with the full redirect to `returnUrl`, or null if cancelled. */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
  copyText(text: string): Promise<void>;
  /** Applies `theme` to what the system draws for the app, such as the keyboard and pickers. */
  applyTheme(theme: 'system' | 'light' | 'dark'): void;
}

export interface Cryptography {
  createRandomBytes(byteCount: number): Uint8Array;
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
}

export interface ServerConnection {
  baseUrl: string;
  fetch: typeof fetch;
}

/** Synchronous storage. Each `set` is atomic and throws if the write fails. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface SecureStorage {
  /** Resolves to null if the item is absent, and rejects if it is inaccessible. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

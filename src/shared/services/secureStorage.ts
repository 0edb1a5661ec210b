/** Device-only keychain items that are read without a prompt. */
export interface SecureStorage {
  /** Null only if the item does not exist. A keychain failure rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
  /** Deletes every item of this app. iOS keeps keychain items across a reinstall. */
  deleteAllItems(): Promise<void>;
}

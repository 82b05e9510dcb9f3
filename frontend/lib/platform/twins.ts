/** What each module in this folder offers. Its phone file and its `.web` twin are both checked against this. */

export interface Keystore {
  /** A browser has no keystore: the server keeps its refresh token in a cookie that scripts cannot read. */
  usesCookie: boolean;
  read(name: 'token' | 'refresh_token'): Promise<string | null>;
  save(tokens: { token: string; refresh_token?: string }): Promise<void>;
  clear(): Promise<void>;
}

export interface Device {
  /** The server that this build belongs to, or undefined when the user must name it. */
  fixedServer: string | undefined;
  /** A random value that nobody can guess. */
  newKey(): string;
  /** The user's languages as tags, the preferred first. */
  languages(): readonly string[];
  /** Readies the platform, once at launch. */
  prepare(): void;
  /** Saves the app itself for offline use, where it is not installed already. */
  keepForOffline(onNewVersion: () => void): void;
  /** Starts the app afresh. */
  restart(): void;
  announceLanguage(locale: string): void;
  /** Drops the address that the app was opened at, and the day that was chosen there. */
  forgetAddress(): void;
  onNetworkChange(listener: (connected: boolean) => void): void;
  /** Fires when another tab has changed a stored value. */
  onStoredElsewhere(key: string, listener: () => void): void;
}

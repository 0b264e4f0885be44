/** One secret value, kept where other apps cannot read it. */
export interface SecureStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

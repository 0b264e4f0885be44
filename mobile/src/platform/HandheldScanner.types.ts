export interface HandheldScannerProps {
  onCode(code: string): void;
  /** A visible code field is open, and must get the focus. */
  besideField?: boolean;
}

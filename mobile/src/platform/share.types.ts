export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

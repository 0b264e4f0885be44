import type { SharedFile } from './share.types';

const downloadStartsWithinMs = 60_000;

/** Few desktop browsers have a share sheet, so the file is downloaded. */
export async function shareFile({
  name,
  mimeType,
  content,
}: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([content as BlobPart], { type: mimeType }),
  );
  link.click();
  setTimeout(URL.revokeObjectURL, downloadStartsWithinMs, link.href);
}

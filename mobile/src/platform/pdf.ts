import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Hands a PDF to the system's share sheet, which prints or opens it. The file
 * stays in the cache: the chosen app may read it after the sheet has closed.
 */
export async function openPdf(name: string, bytes: Uint8Array): Promise<void> {
  const file = new File(Paths.cache, `${name}.pdf`);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: name,
  });
}

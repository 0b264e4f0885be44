import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from './share.types';

/** Opens the system's share sheet. The copy stays in the cache folder, where the chosen app reads it later. */
export async function shareFile({
  name,
  mimeType,
  content,
}: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

import { File, Paths } from 'expo-file-system';

import { newId } from './ids';

/**
 * A multipart body for a JPEG. Expo's fetch sends files, not `{ uri }` parts,
 * so the bytes pass through the cache folder until `release` is called.
 */
export async function photoForm(
  bytes: Uint8Array,
): Promise<{ form: FormData; release(): void }> {
  const file = new File(Paths.cache, `${newId()}.jpg`);
  file.create();
  file.write(bytes);
  const form = new FormData();
  form.append('file', file);
  return {
    form,
    release() {
      // The system may have emptied the cache meanwhile.
      if (file.exists) file.delete();
    },
  };
}

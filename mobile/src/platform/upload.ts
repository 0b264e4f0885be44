/**
 * A multipart body for a JPEG. React Native's Blob cannot hold bytes, but Expo's
 * fetch reads any part that has `bytes()`. A temporary file would keep a full
 * phone from sending the very photos that fill it.
 */
export function photoForm(bytes: Uint8Array): FormData {
  const photo = {
    name: 'photo.jpg',
    type: 'image/jpeg',
    bytes: async () => bytes,
  };
  const form = new FormData();
  form.append('file', photo as unknown as Blob);
  return form;
}

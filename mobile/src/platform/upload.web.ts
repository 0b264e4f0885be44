export function photoForm(bytes: Uint8Array): FormData {
  const form = new FormData();
  form.append(
    'file',
    new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  return form;
}

/** Phones get new releases from their app store. */
export function onNewRelease(
  _listener: (reload: () => void) => void,
): () => void {
  return () => {};
}

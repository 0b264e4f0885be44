import { useEffect, useReducer, useRef } from 'react';

import type { ImageSource, RemoteImageProps } from './RemoteImage.types';

const mostKept = 300;
/** About the gap between two keys. */
const restMs = 200;

const fill = {
  position: 'absolute',
  display: 'flex',
  width: '100%',
  height: '100%',
} as const;
const unseen = { ...fill, visibility: 'hidden' } as const;

/** The local addresses of fetched images, oldest first. */
const fetched = new Map<string, string>();

async function fetchImage({ uri, headers }: ImageSource, signal: AbortSignal) {
  const reply = await fetch(uri, { headers, signal });
  const bytes = await reply.blob();
  // A Wi-Fi login page also answers 200, and must not be kept as the picture.
  if (!reply.ok || !bytes.type.startsWith('image/') || fetched.has(uri)) return;
  fetched.set(uri, URL.createObjectURL(bytes));
  for (const [oldest, address] of fetched) {
    if (fetched.size <= mostKept) break;
    fetched.delete(oldest);
    URL.revokeObjectURL(address);
  }
}

/**
 * An image element cannot send the token, so its bytes are fetched for it, on
 * the thread that hears the keys. So one that a list reuses, while it is
 * searched or flung, fetches only a source that stays.
 */
export function RemoteImage({
  source,
  fit,
  borderRadius,
  placeholder,
}: RemoteImageProps) {
  const [, showArrival] = useReducer((count: number) => count + 1, 0);
  const firstUri = useRef(source?.uri);
  const address = source?.headers ? fetched.get(source.uri) : source?.uri;

  useEffect(() => {
    if (!source || address) return;
    const request = new AbortController();
    const { signal } = request;
    // Without its image, the placeholder stays.
    const load = () => fetchImage(source, signal).then(showArrival, () => {});
    const timer = setTimeout(
      load,
      source.uri === firstUri.current ? 0 : restMs,
    );
    window.addEventListener('online', load, { signal });
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [address, source]);

  // Hidden rather than removed, which needs no layout and nothing built for the next source.
  return (
    <>
      <div style={address ? unseen : fill}>{placeholder}</div>
      {address && (
        <img
          key={address}
          src={address}
          alt=""
          draggable={false}
          style={{ ...fill, objectFit: fit, borderRadius }}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
  /** Names the stored copy, so that it outlives a change of token. */
  cacheKey?: string;
}

/** Fills its parent. A list may reuse it for another source. */
export interface RemoteImageProps {
  source: ImageSource | null | undefined;
  fit: 'contain' | 'cover';
  borderRadius: number;
  /** Shows until the image does. */
  placeholder: ReactNode;
}

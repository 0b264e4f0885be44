import { useMemo } from 'react';

import { useAppState } from '@/state/store';

import { useAccount } from './PhoneProvider';

export interface PhotoSource {
  uri: string;
  headers: Record<string, string>;
  cacheKey: string;
}

/** Photos are closed routes, so their requests carry the token too. */
export function usePhoto(
  path: string | null | undefined,
  size: 'thumb' | 'full',
): PhotoSource | undefined {
  const { client } = useAccount();
  useAppState(state => state.session.tokenCount);
  const { accessToken } = client;
  return useMemo(() => {
    if (!path) return undefined;
    const uri = client.transport.addressOf(`${path}?size=${size}`);
    return {
      uri,
      cacheKey: uri,
      headers: { authorization: `Bearer ${accessToken}` },
    };
  }, [accessToken, client, path, size]);
}

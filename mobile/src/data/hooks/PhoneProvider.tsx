import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import {
  notifyManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { Provider } from 'react-redux';

import type { Profile } from '@outlet-link/domain';

import { useAppState } from '@/state/store';

import type { Account } from '../core/account';
import type { Poller } from '../core/poller';
import type { Phone } from '../phone';

const PhoneContext = createContext<Phone | null>(null);
const AccountContext = createContext<Posting | null>(null);

interface Posting {
  account: Account;
  poller: Poller;
}

// The default is a timer, which lets a frame and other work come between a read and its showing.
notifyManager.setScheduler(tell => queueMicrotask(tell));

/** Every query reads the phone's own database, so none waits for a network or ever goes stale by itself. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
      },
    },
  });
}

export function PhoneProvider({
  phone,
  children,
}: {
  phone: Phone;
  children: ReactNode;
}) {
  const [queries] = useState(createQueryClient);
  useEffect(
    () =>
      phone.db.onChange(changed => {
        void queries.invalidateQueries({
          predicate: ({ meta }) =>
            (meta?.topics as string[]).some(topic => changed.has(topic)),
        });
      }),
    [phone, queries],
  );
  return (
    <PhoneContext value={phone}>
      <Provider store={phone.store}>
        <QueryClientProvider client={queries}>{children}</QueryClientProvider>
      </Provider>
    </PhoneContext>
  );
}

export function usePhone(): Phone {
  const phone = useContext(PhoneContext);
  if (!phone) throw new Error('usePhone needs a PhoneProvider');
  return phone;
}

/**
 * Binds its screens to whoever is signed in when it mounts, so that a save
 * finishing late is never booked to the next person. Key it by the posting.
 */
export function AccountProvider({ children }: { children: ReactNode }) {
  const { current } = usePhone();
  const [posting] = useState(
    current ? { account: current.account, poller: current.poller } : null,
  );
  return <AccountContext value={posting}>{children}</AccountContext>;
}

export function usePosting(): Posting {
  const posting = useContext(AccountContext);
  if (!posting) throw new Error('This screen needs a signed-in user');
  return posting;
}

/** What the writes in `data/` are given. */
export const useAccount = (): Account => usePosting().account;

export function useProfile(): Profile {
  const { profile } = useAccount();
  return useAppState(state => state.session.profile) ?? profile;
}

export const useOffline = (): boolean =>
  useAppState(state => state.sync.offline);

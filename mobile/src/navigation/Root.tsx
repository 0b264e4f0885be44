import { postingOf, type Profile } from '@outlet-link/domain';

import { AccountProvider } from '@/data/hooks';
import { useSignOut } from '@/features/account/hooks/useSignOut';
import { InactiveScreen } from '@/features/account/screens/InactiveScreen';
import { SignInScreen } from '@/features/account/screens/SignInScreen';
import { NewReleaseBanner } from '@/features/sync/components/NewReleaseBanner';
import { SyncBanner, SyncButton } from '@/features/sync/components/SyncStatus';
import { useAppState } from '@/state/store';

import { AppNavigator } from './AppNavigator';
import { useHomeIsRead } from './useHomeIsRead';
import { usePush } from './usePush';

function SignedIn({ profile }: { profile: Profile }) {
  const signOut = useSignOut();
  usePush();
  if (!useHomeIsRead(profile.role)) return null;
  return (
    <AppNavigator
      role={profile.role}
      userName={profile.name}
      locationName={profile.location.name}
      onSignOut={signOut}
      banner={
        <>
          <SyncBanner />
          <NewReleaseBanner />
        </>
      }
      homeStatus={<SyncButton />}
    />
  );
}

/** Another person, role or workplace starts every screen afresh. */
export function Root() {
  const profile = useAppState(state => state.session.profile);
  if (!profile) return <SignInScreen />;
  return (
    <AccountProvider key={`${profile.id} ${postingOf(profile)}`}>
      {profile.active ? <SignedIn profile={profile} /> : <InactiveScreen />}
    </AccountProvider>
  );
}

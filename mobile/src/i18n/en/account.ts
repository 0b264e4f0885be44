export const account = {
  title: 'Account',
  email: 'Email',
  password: 'Password',
  role: 'Role',
  location: 'Location',
  version: 'App version',
  inactive: 'Account not active – contact your administrator',
  inactiveHelp:
    'Anything that you saved stays on this phone, and is sent when your account works again.',
  checkAgain: 'Check again',

  signIn: {
    action: 'Sign in',
    tagline: 'Sign in with your company account.',
    help: 'No account, or forgotten your password? Ask your administrator.',
    expired:
      'You were signed out. Sign in again: nothing that you saved is lost.',
    wrong: 'Wrong email or password.',
    throttled: 'Too many tries. Wait {{wait}}, then try again.',
    offline:
      'No connection. Signing in needs one, so try again when you have signal.',
  },

  signOut: {
    title_one: '{{count}} item has not been sent',
    title_other: '{{count}} items have not been sent',
    message:
      'Unsent work stays on this phone, and goes only when you sign in on it again.',
    confirm: 'Sign out anyway',
    stay: 'Stay signed in',
  },

  changePassword: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password',
    help: 'Use {{count}} characters or more. A few unrelated words work well. Your other phones will be signed out.',
    done: 'Password changed',
  },

  start: {
    failed: 'Could not start',
    other_tab:
      'Outlet Link is open in another tab. Close that tab, then try again.',
    insecure_context:
      'Open Outlet Link at its https:// address. Browsers keep offline data only for those.',
  },
} as const;

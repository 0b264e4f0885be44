const setting = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

if (!(__DEV__ ? /^https?:\/\/./ : /^https:\/\/./).test(setting)) {
  throw new Error(
    'Build the app with EXPO_PUBLIC_SERVER_URL set to the address of the server. A release needs an https:// address.',
  );
}

/** The server's address, with no slash at the end. */
export const serverUrl: string = setting.replace(/\/+$/, '');

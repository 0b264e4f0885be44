import { Platform } from 'react-native';

import { newId } from './ids';

export interface PushMessage {
  text: string;
  /** The kind of document whose lists are now out of date. */
  about?:
    'order' | 'delivery' | 'receipt' | 'transfer' | 'return' | 'write-off';
}

/** All that the app asks of a push vendor. */
export interface PushChannel {
  /** Resolves to the endpoint at which this phone gets that person's messages. */
  register(profileId: string): Promise<string>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

/** Has no vendor behind it: its messages come from `fire`. */
export class LocalPushChannel implements PushChannel {
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private registered = false;

  async register(profileId: string): Promise<string> {
    this.registered = true;
    return `local:${profileId}:${newId()}`;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async unregister(): Promise<void> {
    this.registered = false;
  }

  fire(message: PushMessage): void {
    if (!this.registered) return;
    for (const handler of this.handlers) handler(message);
  }
}

const localChannel = new LocalPushChannel();

// The test hook, for a browser journey or a debugger's console. A phone's release build has neither.
if (__DEV__ || Platform.OS === 'web') {
  Object.assign(globalThis, {
    firePush: (message: PushMessage) => localChannel.fire(message),
  });
}

export const pushChannel: PushChannel = localChannel;

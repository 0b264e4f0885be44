import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useRef,
  useState,
} from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Stack } from './Stack';

interface Question {
  title: string;
  message?: string;
  /** Shown between the message and the buttons. */
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => {
  throw new Error('useConfirm() needs a KitProvider above it.');
});

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Question & { serial: number }>();
  const resolve = useRef<(yes: boolean) => void>(undefined);
  const serial = useRef(0);

  const confirm = useCallback<Confirm>(question => {
    // A new question withdraws one that is still open.
    resolve.current?.(false);
    setAsked({ ...question, serial: ++serial.current });
    return new Promise(settle => (resolve.current = settle));
  }, []);

  function answer(yes: boolean) {
    setAsked(undefined);
    resolve.current?.(yes);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Sheet
          key={asked.serial}
          open
          title={asked.title}
          message={asked.message}
          onClose={() => answer(false)}
        >
          {asked.content}
          <Stack gap="xs">
            <Button
              variant={asked.destructive ? 'danger' : 'primary'}
              label={asked.confirmLabel}
              onPress={() => answer(true)}
            />
            <Button
              variant="plain"
              label={asked.cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
          </Stack>
        </Sheet>
      )}
    </ConfirmContext>
  );
}

/** Asks in a sheet. Anything but the confirming button answers false. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

/**
 * While `unsaved`, leaving the screen asks first. Call the function that this
 * returns after a save, to leave without the question.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      released.current ||
      (await confirm({
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        confirmLabel: t('common.unsaved.discard'),
        cancelLabel: t('common.unsaved.keep'),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    released.current = true;
  }, []);
}

import { useEffect, useRef, useState } from 'react';
import { useFormik } from 'formik';

import { writeOffInput } from '@outlet-link/domain';

import { notifyFailure } from '@/components';
import { validateWith } from '@/data/formErrors';
import { useAccount } from '@/data/hooks';
import {
  keepHalfFilled,
  type NewWriteOff,
  saveWriteOff,
  type WriteOffFields,
  type WriteOffForm,
} from '@/data/writeOffs';

const validate = validateWith(writeOffInput);

/** The form's state. Each change is also put on disk, so that a restart loses nothing. */
export function useWriteOffForm(kept: WriteOffForm, onSaved: () => void) {
  const account = useAccount();
  const [photo, setPhoto] = useState(kept.photo);
  // The id is the form's own, so saving it twice makes one write-off.
  const [initialValues] = useState<WriteOffFields>(
    () => kept.fields ?? { id: account.newId(), note: '', lines: [] },
  );
  const form = useFormik({
    initialValues,
    validate,
    async onSubmit(values) {
      await saveWriteOff(account, values as NewWriteOff, photo);
      onSaved();
    },
  });

  const { values } = form;
  const onDisk = useRef({ values, photo });
  useEffect(() => {
    const before = onDisk.current;
    if (before.values === values && before.photo === photo) return;
    onDisk.current = { values, photo };
    const newPhoto = before.photo === photo ? undefined : photo;
    keepHalfFilled(account, values, newPhoto).catch((error: unknown) => {
      onDisk.current = before;
      notifyFailure(error);
    });
  }, [account, photo, values]);

  return { form, photo, setPhoto };
}

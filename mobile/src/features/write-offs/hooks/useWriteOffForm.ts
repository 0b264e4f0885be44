import { useState } from 'react';
import { useFormik } from 'formik';

import { writeOffInput } from '@outlet-link/domain';

import { notifyFailure } from '@/components';
import { validateWith } from '@/data/formErrors';
import { useAccount, useKeepChanges } from '@/data/hooks';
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

  useKeepChanges(form.values, () =>
    keepHalfFilled(account, form.values).catch(notifyFailure),
  );
  useKeepChanges(photo, () =>
    keepHalfFilled(account, form.values, photo).catch(notifyFailure),
  );

  return { form, photo, setPhoto };
}

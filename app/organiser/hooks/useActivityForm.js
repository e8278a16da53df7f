import { toNestErrors } from '@hookform/resolvers';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import useServices from '../../common/hooks/useServices.js';
import { validateForm } from '../utils/validateForm.js';

/** Returns the editor's form. It applies the rules of the last submit: a draft's or publishing's. */
export default function useActivityForm(defaultValues, activity) {
  const { clock } = useServices();
  const lastSubmitRef = useRef(null);

  function resolveValues(values, context, options) {
    const { errorKeys, fields } = validateForm(values, {
      isPublishing: lastSubmitRef.current?.shouldPublish || activity?.status === 'published',
      isFirstPublish: !activity?.firstPublishedAt,
      now: clock.now(),
    });
    const errors = Object.fromEntries(
      Object.entries(errorKeys).map(([path, message]) => [path, { type: 'validate', message }]),
    );
    return { values: fields ?? {}, errors: toNestErrors(errors, options) };
  }

  const form = useForm({ defaultValues, resolver: resolveValues, shouldFocusError: false });

  /** Resolves to the fields of a request, or to null once the form has its errors. */
  async function validateFields({ shouldPublish }) {
    lastSubmitRef.current = { shouldPublish };
    let validFields = null;
    await form.handleSubmit((fields) => {
      validFields = fields;
    })();
    return validFields;
  }

  /** Updates every error, because a rule can span several fields. */
  function revalidate() {
    if (lastSubmitRef.current) form.trigger();
  }

  return { form, validateFields, revalidate };
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import useServices from '../../common/hooks/useServices.js';
import { advanceVersions } from '../utils/editorVersions.js';
import {
  areValuesEqual,
  createEmptyValues,
  formValuesSchema,
  toDuplicateValues,
  toFormValues,
} from '../utils/formValues.js';
import { popToMyActivities } from '../utils/popToMyActivities.js';
import useActivityForm from './useActivityForm.js';

function getInitialState({ activity = null, sourceActivity }, entry, language) {
  return {
    entry,
    versions: advanceVersions(entry ? entry.baseActivity : activity, activity),
    newValues: sourceActivity
      ? toDuplicateValues(sourceActivity, language, randomUUID())
      : createEmptyValues(language),
  };
}

/** Returns the state of one editing session, and copies each change of its form to unsavedWork. */
export default function useEditor(routeParams, userId) {
  const { id } = routeParams;
  const navigation = useNavigation();
  const { session, unsavedWork } = useServices();
  const { language } = useTranslation().i18n;
  const [initialState] = useState(() =>
    getInitialState(routeParams, unsavedWork.findEntry(id), language),
  );
  const [{ activity, baseActivity }, setVersions] = useState(initialState.versions);
  const isClosedRef = useRef(false);

  const baseValues = useMemo(
    () => (baseActivity ? toFormValues(baseActivity, language) : initialState.newValues),
    [baseActivity, initialState, language],
  );
  const { form, validateFields, revalidate } = useActivityForm(
    initialState.entry?.values ?? baseValues,
    activity,
  );

  const storeValues = useCallback(() => {
    if (isClosedRef.current) return;
    const values = formValuesSchema.parse(form.getValues());
    if (areValuesEqual(values, baseValues)) unsavedWork.removeEntry(id);
    else unsavedWork.putEntry({ id, userId, values, baseActivity });
  }, [baseActivity, baseValues, form, id, unsavedWork, userId]);

  useEffect(() => {
    storeValues();
    return form.subscribe({ formState: { values: true }, callback: storeValues });
  }, [form, storeValues]);

  useEffect(
    () =>
      session.onUserDataClear(() => {
        isClosedRef.current = true;
      }),
    [session],
  );

  /** Also works after the user went back, when a photo finishes converting. */
  function setValues(changes) {
    Object.entries(changes).forEach(([name, value]) => form.setValue(name, value));
    revalidate();
    storeValues();
  }

  function resetToActivity(storedActivity) {
    setVersions({ activity: storedActivity, baseActivity: storedActivity });
    form.reset(toFormValues(storedActivity, language));
  }

  /** Drops the unsaved work and leaves, after a save, a deletion or Discard. Going back keeps it. */
  function close(savedActivity) {
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    unsavedWork.removeEntry(id);
    if (savedActivity && !activity && navigation.isFocused()) {
      popToMyActivities(navigation, { createdActivityId: id });
    } else {
      // Without `target`, this would pop a screen that a link opened over the editor.
      navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
    }
  }

  return {
    id,
    userId,
    routeParams,
    activity,
    baseActivity,
    isRestored: Boolean(initialState.entry),
    form,
    validateFields,
    setValues,
    setActivity: (storedActivity) => setVersions(advanceVersions(baseActivity, storedActivity)),
    resetToActivity,
    close,
    isClosed: () => isClosedRef.current,
  };
}

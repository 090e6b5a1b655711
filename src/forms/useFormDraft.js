import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { selectFormDraft, setFormDraft } from './formDrafts';
import { getChangedFields } from './recordFormRules';

const DEBOUNCE_MS = 500;

/** An edit's draft holds only its changes, so that restoring it undoes no one else's. */
function getDraftValues(values, defaultValues, isNew) {
  const changedValues = getChangedFields(values, defaultValues);
  if (Object.keys(changedValues).length === 0) {
    return null;
  }
  // A copy, because react-hook-form mutates nested values.
  return JSON.parse(JSON.stringify(isNew ? values : changedValues));
}

/**
 * Keeps the values of `form` on the phone until `removeDraft` is called, and offers those that an
 * earlier launch left. Does nothing when `key` is null.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {{key: ?string, defaultValues: object, isNew: boolean}} options
 */
export function useFormDraft({ getValues, reset, watch }, { key, defaultValues, isNew }) {
  const store = useStore();
  const { lifecycle } = useServices();
  const [offeredValues, setOfferedValues] = useState(() => selectFormDraft(store.getState(), key));
  const isRemovedRef = useRef(false);

  useEffect(() => {
    if (key === null) {
      return undefined;
    }
    let timer = null;
    function flushDraft() {
      if (timer !== null && !isRemovedRef.current) {
        const values = getDraftValues(getValues(), defaultValues, isNew);
        store.dispatch(setFormDraft(key, values ?? offeredValues));
      }
      clearTimeout(timer);
      timer = null;
    }
    const subscription = watch(() => {
      clearTimeout(timer);
      timer = setTimeout(flushDraft, DEBOUNCE_MS);
    });
    // Timers stop in the background, which is where the system kills an app.
    const unsubscribe = lifecycle.onChange(flushDraft);
    return () => {
      clearTimeout(timer);
      subscription.unsubscribe();
      unsubscribe();
    };
  }, [defaultValues, getValues, isNew, key, lifecycle, offeredValues, store, watch]);

  function restore() {
    reset({ ...getValues(), ...offeredValues }, { keepDefaultValues: true });
    setOfferedValues(null);
  }

  function dismiss() {
    store.dispatch(setFormDraft(key, getDraftValues(getValues(), defaultValues, isNew)));
    setOfferedValues(null);
  }

  return {
    draftOffer: offeredValues && { restore, dismiss },
    removeDraft() {
      isRemovedRef.current = true;
      store.dispatch(setFormDraft(key, null));
    },
  };
}

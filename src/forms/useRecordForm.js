import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { showToast, useBlockTouches } from '../components';
import { useConfirmedSave } from '../hooks/useConfirmedSave';
import { useSaveWrites } from '../hooks/useSaveWrites';
import {
  buildDelete,
  generateId,
  selectRecord,
  selectRejectedRecord,
  selectRejectedWrite,
} from '../store';
import { describeFormError } from './describeFieldErrorCode';
import { findDeletedNoun } from './findDeletedNoun';
import { buildFormWrites } from './recordFormRules';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormControl } from './useFormControl';
import { useFormDraft } from './useFormDraft';

// Read once: a pull must change neither what is being typed nor what counts as changed.
function readSource(state, { collection, recordId, rejectedWriteKey, describeFieldError }) {
  const rejected = selectRejectedWrite(state, rejectedWriteKey);
  const id = rejected?.write.id ?? recordId ?? generateId();
  const savedRecord = selectRecord(state, collection, id);
  return {
    id,
    isNew: !savedRecord,
    savedRecord,
    record: selectRejectedRecord(state, rejectedWriteKey) ?? savedRecord,
    rejectedFields: rejected?.write.fields ?? {},
    fieldErrors: (rejected?.problem.errors ?? []).map((error) => ({
      ...describeFormError(error),
      ...describeFieldError?.(error),
    })),
  };
}

function getDraftKey({ collection, draftScope, rejectedWriteKey }, { id, isNew }) {
  const subject = rejectedWriteKey ?? (isNew ? `new/${draftScope}` : id);
  return draftScope ? `${collection}/${subject}` : null;
}

/**
 * The state of a form that creates or edits one record, or corrects a rejected write.
 *
 * @param {object} options
 * @param {string} options.collection
 * @param {string} [options.recordId]
 * @param {string} [options.rejectedWriteKey]
 * @param {string} [options.draftScope] The ID of a new record's parent. With it, unsaved values
 *   outlive the process, and the form renders the returned `draftOffer` in a `DraftBanner`.
 * @param {import('yup').ISchema} options.schema
 * @param {(record?: object) => object} options.toValues Without a record, returns the defaults.
 * @param {(values: object) => object} options.toFields Returns the API's fields.
 * @param {(id: string) => object} [options.buildCreateFields] Fields that only a create carries.
 * @param {(changedFields: object, initialFields: object) => object} [options.toPatch]
 * @param {(writes: object[], values: object) => object[] | Promise<?object[]>} [options.toWrites]
 *   Replaces the writes. It may ask the user first; null cancels the save.
 * @param {(state: object) => boolean} [options.isDeleted] Whether what the form edits was deleted
 *   since it opened, which refuses the save. By default, whether the record was.
 * @param {(error: {field: string, code: string}) => {name?: string, message?: string}} [options.describeFieldError]
 * @param {(saved: {id: string, isNew: boolean, fields: object}) => void} [options.onSaved]
 *   Must close the form, which saves only once. By default it goes back.
 */
export function useRecordForm(options) {
  const store = useStore();
  const navigation = useNavigation();
  const blockTouches = useBlockTouches();
  const saveWrites = useSaveWrites();
  const confirmAndSave = useConfirmedSave();
  const [source] = useState(() => readSource(store.getState(), options));
  const [defaultValues] = useState(() => options.toValues(source.record));
  const form = useFormControl({ defaultValues, resolver: yupResolver(options.schema) });
  const { setError, formState } = form;
  const { id, isNew, record } = source;
  const [draftKey] = useState(() => getDraftKey(options, source));
  const { draftOffer, removeDraft } = useFormDraft(form, { key: draftKey, defaultValues, isNew });
  const allowLeaving = useDiscardGuard(formState.isDirty, removeDraft);
  // Set by the first tap. It stays set after a save, while the form slides away.
  const isLockedRef = useRef(false);

  useEffect(() => {
    source.fieldErrors.forEach(({ name, message }, index) =>
      setError(name, { message }, { shouldFocus: index === 0 }),
    );
  }, [source, setError]);

  function close() {
    allowLeaving();
    if (navigation.isFocused() && navigation.canGoBack()) {
      navigation.goBack();
    }
  }

  /** Asks first, with `title` and `message`. Then shows `toast` and closes the form. */
  async function deleteRecord({ title, message, toast }) {
    if (await confirmAndSave({ title, message }, [buildDelete(options.collection, id)])) {
      showToast(toast);
      close();
    }
  }

  const isRecordDeleted = (state) => !isNew && !selectRecord(state, options.collection, id);

  async function saveValues(values) {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    const fields = options.toFields(values);
    const writes = buildFormWrites(fields, source, options);
    const state = store.getState();
    const deletedNoun = findDeletedNoun(state, {
      collection: options.collection,
      record: { ...source.savedRecord, ...writes[0]?.fields },
      isDeleted: (options.isDeleted ?? isRecordDeleted)(state),
    });
    if (deletedNoun) {
      showToast(`Not saved. This ${deletedNoun} has been deleted.`, { isError: true });
      isLockedRef.current = false;
      return;
    }
    const savedWrites = options.toWrites ? await options.toWrites(writes, values) : writes;
    if (savedWrites && (await saveWrites(savedWrites, { replacedKey: options.rejectedWriteKey }))) {
      allowLeaving();
      blockTouches();
      (options.onSaved ?? close)({ id, isNew, fields });
    } else {
      isLockedRef.current = false;
    }
  }

  return {
    form,
    id,
    isNew,
    record,
    save: () => form.handleSubmit(saveValues)(),
    close,
    deleteRecord,
    draftOffer,
  };
}

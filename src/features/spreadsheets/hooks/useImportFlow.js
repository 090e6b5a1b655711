import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_SPREADSHEET_BYTE_COUNT } from '../../../../server/src/domain/spreadsheets';
import { ApiError } from '../../../api/ApiError';
import { useServerCall } from '../../../hooks/useServerCall';
import { useServices } from '../../../services/ServicesContext';
import { generateId, selectActivePlayerId } from '../../../store';
import { hasOpenQuestions } from '../importRules';
import { describeDetailedError, IMPORT_MESSAGES } from '../messages';
import { confirmImport, previewImport } from '../requests';

function getPreviousStep({ step, source, preview }) {
  return {
    paste: 'source',
    columns: source?.file ? 'source' : 'paste',
    questions: 'columns',
    preview: preview?.questions.length > 0 ? 'questions' : 'columns',
  }[step];
}

function assertFileSize({ size }) {
  if (size > MAX_SPREADSHEET_BYTE_COUNT) {
    const message = `size (${size}) must not exceed ${MAX_SPREADSHEET_BYTE_COUNT}`;
    throw new ApiError({ code: 'file_too_large', message });
  }
}

/**
 * The state of an import: source, (paste,) columns, (questions,) preview, done. The server keeps
 * none of it, so every request carries the spreadsheet and all choices.
 */
export function useImportFlow(initialCollection) {
  const dispatch = useDispatch();
  const { filePicker } = useServices();
  const activePlayerId = useSelector(selectActivePlayerId);
  const [target, setTarget] = useState({ collection: initialCollection, playerId: activePlayerId });
  const [state, setState] = useState({ step: 'source' });
  const call = useServerCall((action) => action(), { messages: IMPORT_MESSAGES });

  function goToStep(step) {
    call.clearError();
    setState({ ...state, step });
  }

  // A running request was made for the current target, and its preview must belong to it.
  function changeTarget(changes) {
    if (!call.isRunning) {
      setTarget({ ...target, ...changes });
    }
  }

  function restart(collection) {
    changeTarget({ collection });
    setState({ step: 'source' });
  }

  const previousStep = getPreviousStep(state);
  usePreventRemove(Boolean(previousStep), () => {
    if (!call.isRunning) {
      goToStep(previousStep);
    }
  });

  async function loadPreview(source, choices, getStep) {
    const preview = await dispatch(previewImport(source, { ...target, ...choices }));
    setState({ step: getStep(preview), source, choices, preview, previewId: generateId() });
  }

  const openSheet = (source, sheetName) => loadPreview(source, { sheetName }, () => 'columns');

  async function switchCollection(collection) {
    const choices = { sheetName: state.preview.sheetName };
    const preview = await dispatch(
      previewImport(state.source, { ...target, collection, ...choices }),
    );
    setTarget({ ...target, collection });
    setState({ ...state, choices, preview, previewId: generateId() });
  }

  const applyChoices = (choices) =>
    loadPreview(state.source, { ...state.choices, ...choices }, (preview) =>
      hasOpenQuestions(preview) ? 'questions' : 'preview',
    );

  async function pickFile() {
    const file = await filePicker.pickSpreadsheet();
    if (file) {
      assertFileSize(file);
      await openSheet({ file });
    }
  }

  async function confirm(selection, savedRecords) {
    const { source, choices, preview, previewId } = state;
    const options = {
      ...target,
      ...choices,
      previewHash: preview.previewHash,
      shouldSaveDuplicates: selection.shouldSaveDuplicates,
      toggledRowNumbers: [...selection.toggledRowNumbers],
    };
    // A retry has the same key, so a confirmation whose response was lost is not saved twice.
    await dispatch(confirmImport(source, options, `${previewId}:${selection.id}`));
    setState({ ...state, step: 'done', savedRecords });
  }

  return {
    ...state,
    ...target,
    isRunning: call.isRunning,
    isOffline: call.isOffline,
    isOutdated: call.error?.code === 'preview_outdated',
    errorMessage: describeDetailedError(call.error, target.collection) ?? call.errorMessage,
    changeTarget,
    restart,
    goToStep,
    pickFile: () => call.startCall(pickFile),
    submitText: (text) => call.startCall(() => openSheet({ text })),
    selectSheet: (sheetName) => call.startCall(() => openSheet(state.source, sheetName)),
    switchCollection: (collection) => call.startCall(() => switchCollection(collection)),
    applyChoices: (choices) => call.startCall(() => applyChoices(choices)),
    confirm: (selection, records) => call.startCall(() => confirm(selection, records)),
  };
}

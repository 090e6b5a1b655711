import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import { lazy } from 'yup';
import { buildChecklistItems } from '../../../../server/src/domain/checklist.js';
import { useFormPlayerId } from '../../../forms/useFormPlayerId';
import { useRecordForm } from '../../../forms/useRecordForm';
import { generateId, selectAccount, selectRecord } from '../../../store';
import { selectChecklistTemplates } from '../../checklist/selectors';
import { buildEntryItemWrites } from '../../entry/entryRules';
import { useEntry } from '../../entry/hooks/useEntry';
import { selectTournaments } from '../../tournaments/selectors';
import { useWithdrawal } from '../../withdrawal/hooks/useWithdrawal';
import { setFormValues } from '../draftValues';
import { findLastChoices } from '../history';
import {
  buildTournamentSchema,
  describeTournamentError,
  toTournamentFields,
  toTournamentPatch,
  toTournamentValues,
} from '../tournamentForm';

/**
 * `useRecordForm` for a tournament, plus its `playerId`, `changePlayer` and the `lastDivision` of a
 * new one, and the `withdrawalSheet` to render.
 */
export function useTournamentForm({ tournamentId, rejectedWriteKey, draft = {}, date }) {
  const store = useStore();
  const navigation = useNavigation();
  const familyTimezone = useSelector((state) => selectAccount(state).family.timezone);
  const templates = useSelector(selectChecklistTemplates);
  const { confirmWithdrawal, withdrawalSheet } = useWithdrawal();
  const { offerFee } = useEntry();
  const formPlayerId = useFormPlayerId(rejectedWriteKey);
  const newPlayerId = draft.playerId ?? formPlayerId;
  const findChoices = (playerId) =>
    findLastChoices(selectTournaments(store.getState()), { ...draft, playerId });
  const [lastChoices, setLastChoices] = useState(() => findChoices(newPlayerId));
  const newTournament = { ...lastChoices, startDate: date, endDate: date, ...draft };

  const recordForm = useRecordForm({
    collection: 'tournaments',
    recordId: tournamentId,
    rejectedWriteKey,
    draftScope: newPlayerId,
    schema: lazy(() => buildTournamentSchema(selectRecord(store.getState(), 'tournaments', id))),
    toValues: (tournament) => ({
      ...toTournamentValues(tournament ?? newTournament, familyTimezone),
      playerId: tournament?.playerId ?? newPlayerId,
    }),
    toFields: toTournamentFields,
    toPatch: toTournamentPatch,
    buildCreateFields,
    toWrites: addStatusWrites,
    describeFieldError: describeTournamentError,
    onSaved: handleSaved,
  });
  const { id, isNew, record, form } = recordForm;
  const playerId = useWatch({ control: form.control, name: 'playerId' });
  const previousStatus = record?.status ?? 'planned';
  const isEntering = ({ status }) => status === 'entered' && previousStatus !== 'entered';

  // The defaults follow the player, unless the user has replaced them or chosen a level.
  function changePlayer(chosenPlayerId) {
    const choices = findChoices(chosenPlayerId);
    const { circuit, level, division } = form.getValues();
    setFormValues(form, {
      playerId: chosenPlayerId,
      circuit: circuit === lastChoices.circuit && !level ? choices.circuit : circuit,
      division: division === lastChoices.division ? choices.division : division,
    });
    setLastChoices(choices);
  }

  function buildCreateFields() {
    const status = form.getValues('status');
    return {
      playerId,
      checklistItems: buildChecklistItems({ tournamentId: id, status, templates, generateId }),
    };
  }

  function addStatusWrites(writes, values) {
    if (values.status === 'withdrawn' && previousStatus !== 'withdrawn') {
      const tournament = { ...toTournamentFields(values), id, playerId, status: previousStatus };
      return confirmWithdrawal(tournament, writes);
    }
    return isEntering(values) ? [...writes, ...buildEntryItemWrites(store.getState(), id)] : writes;
  }

  function handleSaved({ fields }) {
    if (isNew) {
      navigation.replace('TournamentDetail', { tournamentId: id });
    } else {
      navigation.goBack();
    }
    if (isEntering(fields)) {
      offerFee(id);
    }
  }

  const lastDivision = record ? undefined : lastChoices.division;
  return { ...recordForm, playerId, changePlayer, lastDivision, withdrawalSheet };
}

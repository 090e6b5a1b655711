import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { buildChecklistItems } from '../../../../server/src/domain/checklist.js';
import { useRecordForm } from '../../../forms/useRecordForm';
import { generateId, selectAccount, selectActivePlayerId } from '../../../store';
import { selectChecklistTemplates } from '../../checklist/selectors';
import { useWithdrawal } from '../../withdrawal/hooks/useWithdrawal';
import {
  describeTournamentError,
  toTournamentFields,
  toTournamentValues,
  tournamentSchema,
} from '../tournamentForm';

/** `useRecordForm` for a tournament, plus its `playerId` and the `withdrawalSheet` to render. */
export function useTournamentForm({ tournamentId, rejectedWriteKey, draft = {} }) {
  const navigation = useNavigation();
  const familyTimezone = useSelector((state) => selectAccount(state).family.timezone);
  const activePlayerId = useSelector(selectActivePlayerId);
  const templates = useSelector(selectChecklistTemplates);
  const { confirmWithdrawal, withdrawalSheet } = useWithdrawal();
  const newPlayerId = draft.playerId ?? activePlayerId;

  function handleSaved({ id, isNew }) {
    if (isNew) {
      navigation.replace('TournamentDetail', { tournamentId: id });
    } else {
      navigation.goBack();
    }
  }

  const recordForm = useRecordForm({
    collection: 'tournaments',
    recordId: tournamentId,
    rejectedWriteKey,
    draftScope: newPlayerId,
    resolver: yupResolver(tournamentSchema),
    toValues: (tournament) => toTournamentValues(tournament ?? draft, familyTimezone),
    toFields: toTournamentFields,
    buildCreateFields: (id) => ({
      playerId: newPlayerId,
      checklistItems: buildChecklistItems({ tournamentId: id, templates, generateId }),
    }),
    toWrites: confirmStatusChange,
    describeFieldError: describeTournamentError,
    onSaved: handleSaved,
  });
  const playerId = recordForm.record?.playerId ?? newPlayerId;

  function confirmStatusChange(writes, values) {
    const { id, record } = recordForm;
    const isWithdrawing = values.status === 'withdrawn' && record?.status !== 'withdrawn';
    return isWithdrawing
      ? confirmWithdrawal({ ...toTournamentFields(values), id, playerId }, writes)
      : writes;
  }

  return { ...recordForm, playerId, withdrawalSheet };
}

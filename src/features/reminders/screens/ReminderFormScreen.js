import { useState } from 'react';
import { useSelector } from 'react-redux';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import {
  Banner,
  ChoiceField,
  DateTimeField,
  FormScreen,
  showToast,
  TextField,
} from '../../../components';
import { useRecordForm } from '../../../forms/useRecordForm';
import { selectActivePlayerId, selectPlayers, selectRecord } from '../../../store';
import { useToday } from '../../../utils/clock';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { buildSchema, convertToFields, convertToValues, describeFieldError } from '../reminderForm';

export function ReminderFormScreen({ navigation, route: { params = {} } }) {
  // The form holds a wall-clock time, so it keeps the zone that it opened in when the phone moves.
  const [{ timezone }] = useState(useTimeFormat());
  const today = useToday(timezone);
  const players = useSelector(selectPlayers);
  const activePlayerId = useSelector(selectActivePlayerId);
  const tournament = useSelector((state) =>
    selectRecord(state, 'tournaments', params.tournamentId),
  );

  const { form, record, isNew, save } = useRecordForm({
    collection: 'reminders',
    recordId: params.reminderId,
    rejectedWriteKey: params.rejectedWriteKey,
    schema: buildSchema(timezone),
    describeFieldError,
    toValues: (reminder) => ({
      ...convertToValues(reminder, timezone),
      playerId: reminder?.playerId ?? tournament?.playerId ?? activePlayerId,
      tournamentId: reminder?.tournamentId ?? tournament?.id ?? null,
    }),
    toFields: (values) => ({
      ...convertToFields(values, timezone),
      playerId: values.playerId,
      tournamentId: values.tournamentId,
    }),
    onSaved() {
      showToast('Reminder set');
      navigation.goBack();
    },
  });
  const hasPlayerChoice = isNew && players.length > 1 && !tournament && !record?.tournamentId;

  return (
    <FormScreen
      form={form}
      title={isNew ? 'New reminder' : 'Edit reminder'}
      saveLabel="Save reminder"
      onSave={save}
    >
      <TextField
        name="title"
        label="Remind us to"
        placeholder="Restring the racquets"
        hint={tournament ? `For ${tournament.name}` : undefined}
        maxLength={MAX_LENGTHS.Reminder.title}
        returnKeyType="done"
      />
      <DateTimeField
        name="fireAt"
        label="When"
        timezone={timezone}
        minimumDate={today}
        isClearable={false}
      />
      {hasPlayerChoice ? (
        <ChoiceField
          name="playerId"
          label="Player"
          options={players.map(({ id, name }) => ({ value: id, label: name }))}
        />
      ) : null}
      <Banner
        tone="accent"
        message="Everyone in your family with full access gets this reminder."
      />
    </FormScreen>
  );
}

import { useWatch } from 'react-hook-form';
import { ROUND_LABELS } from '../../../../server/src/domain/matchText.js';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import {
  Banner,
  FieldRow,
  FormScreen,
  IconButton,
  PillGroup,
  SelectField,
  SwitchField,
  TextField,
} from '../../../components';
import { toOptions } from '../../../utils/toOptions';
import { VenueTimezoneField } from '../../venue/components/VenueTimezoneField';
import { useMatchForm } from '../hooks/useMatchForm';
import { EVENT_LABELS, MATCH_LIMIT_MESSAGE } from '../matchLabels';
import { OpponentField } from './OpponentField';
import { SiteFields } from './SiteFields';
import { StartFields } from './StartFields';

const EVENT_OPTIONS = toOptions(EVENT_LABELS);
const ROUND_OPTIONS = [...toOptions(ROUND_LABELS), { value: null, label: 'Not set' }];

export function MatchForm(props) {
  const { tournament } = props;
  const { form, id, isNew, isOverLimit, save, changeEvent, deleteMatch } = useMatchForm(props);
  const event = useWatch({ control: form.control, name: 'event' });

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label="Delete match"
      color="danger"
      onPress={deleteMatch}
    />
  );

  return (
    <FormScreen
      form={form}
      title={isNew ? 'New match' : 'Edit match'}
      right={isNew ? null : deleteButton}
      saveLabel="Save match"
      isSaveDisabled={isOverLimit}
      onSave={save}
    >
      {isOverLimit ? <Banner tone="warning" message={MATCH_LIMIT_MESSAGE} /> : null}
      <PillGroup label="Event" options={EVENT_OPTIONS} value={event} onChange={changeEvent} />
      <StartFields tournament={tournament} />
      <VenueTimezoneField tournament={tournament} />
      <FieldRow>
        <SelectField name="round" label="Round" options={ROUND_OPTIONS} />
        <TextField
          name="court"
          label="Court"
          placeholder="Number or name"
          maxLength={MAX_LENGTHS.Match.court}
        />
      </FieldRow>
      <OpponentField
        label={event === 'doubles' ? 'Opponents' : 'Opponent'}
        playerId={tournament.playerId}
        matchId={id}
      />
      {event === 'doubles' ? (
        <TextField
          name="partnerName"
          label="Partner"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_LENGTHS.Match.partnerName}
        />
      ) : null}
      <SwitchField name="isConsolation" label="Consolation draw" />
      <SiteFields form={form} />
      <TextField name="notes" label="Notes" multiline maxLength={MAX_LENGTHS.Match.notes} />
    </FormScreen>
  );
}

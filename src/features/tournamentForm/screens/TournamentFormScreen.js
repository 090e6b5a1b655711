import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Banner, FormScreen, TextField } from '../../../components';
import { DraftBanner } from '../../../forms/DraftBanner';
import { PlayerLabel } from '../../tournaments/components/PlayerLabel';
import { CircuitFields } from '../components/CircuitFields';
import { ConflictWarnings } from '../components/ConflictWarnings';
import { DatesField } from '../components/DatesField';
import { DeadlineFields } from '../components/DeadlineFields';
import { DivisionField } from '../components/DivisionField';
import { DraftSources } from '../components/DraftSources';
import { MoreFields } from '../components/MoreFields';
import { PlayerField } from '../components/PlayerField';
import { VenueFields } from '../components/VenueFields';
import { useTournamentForm } from '../hooks/useTournamentForm';

// Two of the venues that are offered below the input.
const SPACE_BELOW_FOCUS = 140;

export function TournamentFormScreen({ route: { params = {} } }) {
  const {
    form,
    id,
    playerId,
    changePlayer,
    lastDivision,
    isNew,
    save,
    withdrawalSheet,
    draftOffer,
  } = useTournamentForm(params);
  const isBlank = isNew && !params.draft;

  return (
    <FormScreen
      form={form}
      title={isNew ? 'New tournament' : 'Edit tournament'}
      saveLabel="Save tournament"
      spaceBelowFocus={SPACE_BELOW_FOCUS}
      onSave={save}
    >
      {isBlank ? (
        <PlayerField playerId={playerId} onChange={changePlayer} />
      ) : (
        <PlayerLabel playerId={playerId} />
      )}
      <DraftBanner offer={draftOffer} />
      {params.notice ? <Banner message={params.notice} /> : null}
      {isBlank ? <DraftSources form={form} playerId={playerId} /> : null}
      <TextField
        name="name"
        label="Name"
        placeholder="As on the tournament’s page"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.Tournament.name}
      />
      <DatesField form={form} />
      <ConflictWarnings id={id} playerId={playerId} kind="overlap" />
      <CircuitFields form={form} />
      <DivisionField playerId={playerId} lastDivision={lastDivision} />
      <DeadlineFields form={form} id={id} />
      <VenueFields form={form} />
      <ConflictWarnings id={id} playerId={playerId} kind="different_cities" />
      <MoreFields isNew={isNew} />
      {withdrawalSheet}
    </FormScreen>
  );
}

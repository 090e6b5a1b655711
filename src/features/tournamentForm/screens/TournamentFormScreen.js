import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Banner, FormScreen, TextField } from '../../../components';
import { DraftBanner } from '../../../forms/DraftBanner';
import { PlayerLabel } from '../../tournaments/components/PlayerLabel';
import { ConflictWarnings } from '../components/ConflictWarnings';
import { DateFields } from '../components/DateFields';
import { DeadlineFields } from '../components/DeadlineFields';
import { StatusFields } from '../components/StatusFields';
import { VenueFields } from '../components/VenueFields';
import { useTournamentForm } from '../hooks/useTournamentForm';

export function TournamentFormScreen({ route: { params = {} } }) {
  const { form, id, playerId, isNew, save, isSaving, withdrawalSheet, draftOffer } =
    useTournamentForm(params);
  const { control } = form;

  return (
    <FormScreen
      title={isNew ? 'New tournament' : 'Edit tournament'}
      saveLabel="Save tournament"
      isSaving={isSaving}
      onSave={save}
    >
      <PlayerLabel playerId={playerId} />
      <DraftBanner offer={draftOffer} />
      {params.notice ? <Banner message={params.notice} /> : null}
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="As on the tournament’s page"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.Tournament.name}
      />
      <DateFields form={form} />
      <ConflictWarnings control={control} id={id} playerId={playerId} kind="overlap" />
      <DeadlineFields form={form} id={id} />
      <StatusFields control={control} />
      <VenueFields control={control} />
      <ConflictWarnings control={control} id={id} playerId={playerId} kind="different_cities" />
      <TextField
        control={control}
        name="division"
        label="Draw or age division"
        placeholder="Like Girls 14 singles"
        maxLength={MAX_LENGTHS.Tournament.division}
      />
      <TextField
        control={control}
        name="sourceUrl"
        label="Tournament page"
        icon="link-variant"
        placeholder="Paste a link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.Tournament.sourceUrl}
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Doubles partner, check-in time, parking"
        multiline
        maxLength={MAX_LENGTHS.Tournament.notes}
      />
      {withdrawalSheet}
    </FormScreen>
  );
}

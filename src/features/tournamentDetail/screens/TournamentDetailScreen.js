import { useSelector } from 'react-redux';
import {
  Banner,
  IconButton,
  ScreenHeader,
  ScrollScreen,
  useOpenUrl,
  useViewOnlyMessage,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { selectAccess, selectRecord } from '../../../store';
import { useToday } from '../../../utils/clock';
import { CompletionOffer } from '../../matches/components/CompletionOffer';
import { AgeWarning } from '../../tournaments/components/AgeWarning';
import { ConflictBanner } from '../../tournaments/components/ConflictBanner';
import { MissingTournament } from '../../tournaments/components/MissingTournament';
import { listTournamentConflicts } from '../../tournaments/conflicts';
import { isActive } from '../../tournaments/deadlines';
import { selectTournaments } from '../../tournaments/selectors';
import { TournamentHeading } from '../components/TournamentHeading';
import { TournamentMenu } from '../components/TournamentMenu';
import { TournamentSections } from '../components/TournamentSections';

function HeaderButtons({ tournament }) {
  const openUrl = useOpenUrl();
  const { sourceUrl } = tournament;
  return (
    <>
      {sourceUrl ? (
        <IconButton
          role="link"
          icon="open-in-new"
          label="Tournament page"
          onPress={() => openUrl(sourceUrl)}
        />
      ) : null}
      <TournamentMenu tournament={tournament} />
    </>
  );
}

/** Names the player's other tournaments on the days of `tournament`. */
function OverlapWarnings({ tournament }) {
  const tournaments = useSelector(selectTournaments);
  const ownTournaments = tournaments.filter(({ playerId }) => playerId === tournament.playerId);
  return listTournamentConflicts(tournament, ownTournaments).map((conflict) => (
    <ConflictBanner key={conflict.key} conflict={conflict} />
  ));
}

export function TournamentDetailScreen({ route }) {
  const { tournamentId } = route.params;
  const tournament = useSelector((state) => selectRecord(state, 'tournaments', tournamentId));
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const refreshControl = useRefreshControl();
  const viewOnlyMessage = useViewOnlyMessage('travel, the checklist and expenses');
  const today = useToday();
  if (!tournament) {
    return <MissingTournament />;
  }

  const buttons = hasFullAccess ? <HeaderButtons tournament={tournament} /> : null;
  return (
    <ScrollScreen header={<ScreenHeader right={buttons} />} refreshControl={refreshControl}>
      <TournamentHeading tournament={tournament} hasFullAccess={hasFullAccess} />
      {hasFullAccess ? <CompletionOffer tournament={tournament} /> : null}
      {tournament.endDate >= today && isActive(tournament) ? (
        <>
          <AgeWarning tournament={tournament} />
          <OverlapWarnings tournament={tournament} />
        </>
      ) : null}
      <TournamentSections tournament={tournament} hasFullAccess={hasFullAccess} />
      {hasFullAccess ? null : (
        <Banner icon="lock-outline" title="View only" message={viewOnlyMessage} />
      )}
    </ScrollScreen>
  );
}

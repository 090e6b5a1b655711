import { ChecklistSection } from '../../checklist/components/ChecklistSection';
import { MatchesSection } from '../../matches/components/MatchesSection';
import { TournamentReminders } from '../../reminders/components/TournamentReminders';
import { TravelSection } from '../../travel/components/TravelSection';
import { DeadlineCards } from './DeadlineCards';
import { DetailsSection } from './DetailsSection';
import { OutcomeCard } from './OutcomeCard';

const SECTIONS = {
  checklist: ChecklistSection,
  deadlines: DeadlineCards,
  details: DetailsSection,
  matches: MatchesSection,
  outcome: OutcomeCard,
  reminders: TournamentReminders,
  travel: TravelSection,
};

export function OpenSection({ name, tournament }) {
  const SectionContent = SECTIONS[name];
  return <SectionContent tournament={tournament} />;
}

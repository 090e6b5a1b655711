import { addDays } from '../../../../server/src/domain/dates.js';
import { useToday } from '../../../utils/clock';
import { CompletionOffer } from '../../matches/components/CompletionOffer';

const OFFER_DAY_COUNT = 7;

/** Offers to mark a tournament completed during the week after its last day. */
export function RecentCompletionOffer({ tournaments }) {
  const today = useToday();
  const firstDate = addDays(today, -OFFER_DAY_COUNT);
  return tournaments
    .filter(({ endDate }) => endDate >= firstDate && endDate < today)
    .map((tournament) => <CompletionOffer key={tournament.id} tournament={tournament} />);
}

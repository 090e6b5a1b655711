import { DateTime } from 'luxon';
import { startJsonServer } from './jsonServer.js';

const formatDate = (date) => date.toFormat('MMMM d, yyyy');

function formatWeekend(today, weekCount) {
  const start = today.plus({ weeks: weekCount }).set({ weekday: 6 });
  return `${formatDate(start)} - ${formatDate(start.plus({ days: 2 }))}`;
}

/** Invented tournaments: one with both deadlines, one without, and one on an unofficial host. */
function buildPages(today) {
  const closingDate = formatDate(today.plus({ weeks: 5 }).set({ weekday: 4 }));
  return [
    {
      url: 'https://playtennis.usta.com/Competitions/example/Tournaments/lakeside',
      title: 'Lakeside Junior Championships',
      content:
        `${formatWeekend(today, 6)}. Venue: Lakeside Racquet Club. ` +
        'Address: 200 Marina Drive, Sacramento, CA 95814. Division: Girls 14. ' +
        `Entries close ${closingDate} at 11:59 AM ET. ` +
        `Withdrawal deadline ${closingDate} at 11:59 PM ET.`,
    },
    {
      url: 'https://playtennis.usta.com/Competitions/example/Tournaments/valley-spring',
      title: 'Valley Spring Open',
      content: `${formatWeekend(today, 12)}. Venue: Valley Tennis Center. Phoenix, AZ.`,
    },
    {
      url: 'https://tennis-blog.example.com/sunset-shootout',
      title: 'Sunset Shootout',
      content: `${formatWeekend(today, 8)}. Reno, NV.`,
    },
  ];
}

/** Starts a SearXNG stand-in. It returns the pages whose title's first word is in the query. */
export function startCannedSearch(clock) {
  return startJsonServer((request, response) => {
    const query = request.query.q.toLowerCase();
    const pages = buildPages(DateTime.fromJSDate(clock.now(), { locale: 'en-US' }));
    const results = pages.filter(({ title }) => query.includes(title.split(' ')[0].toLowerCase()));
    response.json({ query, results, unresponsive_engines: [] });
  });
}

// Model-labelled. The texts are invented, and their dates assume the evaluation's date, 2027-01-10.

/** Messages by the tool that should answer them. "text" is a coaching reply. */
export const MESSAGES_BY_ROUTE = {
  search_tournament: [
    'Find the Palm Springs Junior Open',
    'Any 14s tournaments near Hilton Head in March?',
    'look up the copper bowl',
    'Can you get me the details of the Easter Bowl?',
  ],
  list_deadlines: ['Which deadlines are next?', 'When do we have to withdraw from Desert Winter?'],
  show_spending: [
    'How much have we spent on travel this year?',
    'What did Tucson cost us?',
    'total for lessons in 2026',
  ],
  show_bookings: [
    'What’s our hotel confirmation in Tucson?',
    'What time is our flight?',
    'Did we book a car?',
  ],
  show_schedule: ['What’s this weekend?', 'Anything on tomorrow?', 'What do we have next week?'],
  list_reminders: ['Do I have a reminder Friday 6pm?', 'Cancel the reminder about restringing'],
  text: [
    'She keeps double faulting',
    'He collapsed after winning the first set, how can he stay focused?',
    'What tactics work against a moonballer?',
  ],
};

/** Pasted texts, each with values that its draft should have. */
export const EXTRACTIONS = [
  {
    text: `Canyon Winter Classic
February 20-22, 2027
Venue: Canyon Park Courts
Entries close February 11, 2027 at 11:59 AM ET
If a player is injured, he must notify the referee.`,
    expected: {
      name: 'Canyon Winter Classic',
      venueName: 'Canyon Park Courts',
      startDate: '2027-02-20',
      endDate: '2027-02-22',
      entryDeadline: '2027-02-11T16:59:00.000Z',
    },
  },
  {
    text: `Entry deadline: Tue 11th May 2027 by 14:00 GMT
Withdrawal deadline: Tue 18th May 2027 by 14:00 GMT
J60 Harbor Cup, 31 May - 5 June 2027
Played at Harbor Lawn Club`,
    expected: {
      startDate: '2027-05-31',
      endDate: '2027-06-05',
      venueName: 'Harbor Lawn Club',
      entryDeadline: '2027-05-11T14:00:00.000Z',
      withdrawalDeadline: '2027-05-18T14:00:00.000Z',
    },
  },
  {
    text: `Dear families, registration is open for the Mesa Spring Open on April 10-12.
Address: 2000 Club Dr
Entry fees are not refunded.
© 2026 Mesa Tennis`,
    expected: { name: 'Mesa Spring Open', startDate: '2027-04-10', endDate: '2027-04-12' },
  },
  {
    text: `Your reservation at Foothills Inn is confirmed.
Confirmation number: HX48213
Check-in: January 22, 2027
Check-out: January 25, 2027`,
    expected: {
      type: 'hotel',
      name: 'Foothills Inn',
      confirmation: 'HX48213',
      checkIn: '2027-01-22',
      checkOut: '2027-01-25',
    },
  },
  {
    text: `Southwest confirmation QK7P2M
Flight WN 1482, SAN to TUS
Departs January 22, 2027 at 4:10 PM
Arrives January 22, 2027 at 6:25 PM`,
    expected: {
      type: 'flight',
      confirmation: 'QK7P2M',
      departAirport: 'SAN',
      arriveAirport: 'TUS',
      departAt: '2027-01-22T16:10',
      arriveAt: '2027-01-22T18:25',
    },
  },
  {
    text: `Hertz reservation K8812045
Pick-up: January 22, 2027 at 7:00 PM
Return: January 25, 2027 at 3:30 PM`,
    expected: {
      type: 'car',
      company: 'Hertz',
      pickupAt: '2027-01-22T19:00',
      dropoffAt: '2027-01-25T15:30',
    },
  },
];

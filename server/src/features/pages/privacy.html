<p>
  Changeover has no advertising, and we do not sell your data. Players do not sign in: an adult
  enters their details.
</p>
<h2>What we store</h2>
<ul>
  <li>Your e-mail address, name and preferences, and your phone’s notification token.</li>
  <li>Your players’ names, birth dates, playing details and allergies.</li>
  <li>
    The tournaments, matches, bookings, checklists, expenses, repayments, reminders, meals, college
    records and assistant messages that your family adds.
  </li>
  <li>
    The names that you type for opponents, doubles partners, the adult who goes along and the two
    people who share costs, with who paid each expense.
  </li>
  <li>The addresses that you invite.</li>
  <li>The store’s receipt for your subscription. We never see your card.</li>
</ul>
<h2>Who in your family sees it</h2>
<p>
  Without a subscription, members see only names and the calendar: tournaments, venues, deadlines,
  who is going, and matches with their opponents and scores. With one, they see and can change all
  of the family’s records, unless the owner has made them schedule-only. Anyone who has a calendar
  link that a member created can read that calendar, without opponents, scores or travel.
</p>
<h2>Who else receives it</h2>
<ul>
  <li>Our mail provider delivers sign-in codes, invites, reminders and notices of changes.</li>
  <li>
    Only with your permission, an AI provider receives a player’s age, playing style, hand,
    allergies and upcoming tournaments, and the text you send or paste, and a search service
    receives the words of a lookup. The profile’s name and birth date are never sent. You can
    withdraw permission in Settings.
  </li>
  <li>Google Maps loads the map when you view or place a venue’s pin.</li>
  <li>A calendar service that you give a calendar link to receives that calendar.</li>
</ul>
<h2>Exporting and deleting</h2>
<p>
  Settings exports your tournaments and expenses. Deleting a player deletes all of that player’s
  records. When the owner deletes their account, the whole family’s data is deleted. When a member
  does, their account is deleted and what they added stays with the family. Signing out removes the
  family’s data from that phone. Deleted data stays in our backups until they expire.
</p>
<h2>Contact</h2>
<p>Use the support contact on Changeover’s page in the App Store or Google Play.</p>

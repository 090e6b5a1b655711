<p>
  Changeover helps adults organize a junior tennis player’s season. Using it means that you accept
  these terms.
</p>
<h2>Your account</h2>
<p>
  You must be an adult to sign in, and be allowed to enter the details of the players you add. What
  you enter stays yours. A family’s owner decides who joins it. Invite only people who expect to
  hear from you.
</p>
<h2>Subscription</h2>
<p>
  The subscription gives full access to every member of your family who is not schedule-only. The
  app shows its price and period before you buy. The App Store or Google Play charges you, and
  renews it automatically until you cancel it there. Refunds follow the store’s rules.
</p>
<p>
  When it ends, members go back to viewing the calendar and nothing is deleted. Deleting your
  account or the app does not cancel it.
</p>
<h2>Deadlines and reminders</h2>
<p>
  Changeover does not enter or withdraw a player. Deadlines come from what you enter, and a reminder
  can be late or fail to arrive. The tournament’s official page is what counts.
</p>
<h2>Meals, the assistant and college steps</h2>
<p>
  These are general information and can be wrong. They do not replace a doctor, a dietitian, a coach
  or the current eligibility rules. Always check food labels for allergens.
</p>
<h2>Ending your use</h2>
<p>
  You can delete your account at any time in Settings. We may close an account that is used to send
  unwanted mail or to harm the service. The service is provided as it is, as far as the law allows,
  and your rights as a consumer are not affected.
</p>
<h2>Contact</h2>
<p>Use the support contact on Changeover’s page in the App Store or Google Play.</p>

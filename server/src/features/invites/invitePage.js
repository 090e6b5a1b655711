import { formatInviteCode, parseInviteCode } from '../../domain/invites.js';
import { renderHtml } from '../../html.js';
import { renderPage } from '../pages/layout.js';
import { findInviteByCode, getInviteStatus } from './inviteQueries.js';

const NOTICES = {
  unknown: {
    status: 404,
    title: 'We can’t find this invite',
    message: 'Check that the whole link was copied, or ask for a new invite.',
  },
  accepted: {
    status: 410,
    title: 'This invite has been used',
    message: 'If you accepted it, open Changeover and sign in with the same address.',
  },
  revoked: {
    status: 410,
    title: 'This invite was cancelled',
    message: 'Ask the person who invited you for a new one.',
  },
  expired: {
    status: 410,
    title: 'This invite has expired',
    message: 'Ask the person who invited you to send it again.',
  },
};

function renderOffer({ code, ownerName }) {
  const title = `${ownerName} invited you to the family’s tennis season`;
  return renderPage(
    title,
    renderHtml`<p>See every tournament and deadline, and get reminded before entries close.</p>
<a class="button" href="changeover://invites/${code}">Open in Changeover</a>
<h2>New to Changeover?</h2>
<ol>
  <li>Install Changeover from the App Store or Google Play.</li>
  <li>Sign in with the e-mail address that was invited.</li>
  <li>Tap Join family.</li>
</ol>
<h2>Your invite code</h2>
<p class="code">${formatInviteCode(code)}</p>`,
  );
}

/** Only reads, because mail scanners and link previews load the page too. */
export async function renderInvitePage({ db, clock }, text) {
  const code = parseInviteCode(text);
  const invite = code && (await findInviteByCode(db, code));
  const inviteStatus = invite ? getInviteStatus(invite, clock.now()) : 'unknown';
  if (inviteStatus === 'pending') {
    return { status: 200, html: renderOffer(invite) };
  }
  const { status, title, message } = NOTICES[inviteStatus];
  return { status, html: renderPage(title, renderHtml`<p>${message}</p>`) };
}

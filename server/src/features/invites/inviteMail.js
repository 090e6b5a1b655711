import { formatInviteCode, INVITE_LIFETIME_DAYS } from '../../domain/invites.js';
import { renderHtml } from '../../html.js';

export function buildInviteMail(invite, owner) {
  const code = formatInviteCode(invite.code);
  const introduction = `${owner.displayName} (${owner.email}) invited you to follow the family's tennis season in Changeover.`;
  const instruction = `Install Changeover and sign in with ${invite.email}. The invite is waiting there. If the app asks for a code, enter:`;
  const note = `The invite works once, for ${INVITE_LIFETIME_DAYS} days, and only for this address. If you don't know the sender, you can ignore this e-mail.`;
  return {
    to: invite.email,
    subject: `${owner.displayName} invited you to Changeover`,
    text: `${introduction}\n\n${invite.url}\n\n${instruction}\n\n${code}\n\n${note}\n`,
    html: renderHtml`<div style="font-family: sans-serif; font-size: 16px">
  <p>${introduction}</p>
  <p><a href="${invite.url}" style="display: inline-block; padding: 14px 24px; border-radius: 24px; background: #dff23a; color: #111; font-weight: bold; text-decoration: none">Open the invite</a></p>
  <p>${instruction}</p>
  <p style="font-size: 24px; font-weight: bold; letter-spacing: 2px">${code}</p>
  <p>${note}</p>
</div>`,
  };
}

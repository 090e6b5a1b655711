import { renderHtml } from '../../html.js';

const SETTINGS_TEXT = 'In Changeover, More > Settings lets you choose which reminders you get.';

/**
 * @param {{summary: string, notification: {title: string, body: string}}} message
 * @param {string} unsubscribeUrl
 */
export function composeReminderMail({ summary, notification: { title, body } }, unsubscribeUrl) {
  return {
    subject: `${summary} · ${title}`,
    // One-click unsubscription (RFC 8058) needs both headers.
    list: { unsubscribe: unsubscribeUrl },
    headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    text: `${title}\n\n${body}\n\nTo turn these e-mails off, open ${unsubscribeUrl}\n${SETTINGS_TEXT}\n`,
    html: renderHtml`<div style="font-family: sans-serif; max-width: 480px">
<h1 style="font-size: 20px">${title}</h1>
<p style="font-size: 16px">${body}</p>
<p style="font-size: 13px; color: #565c64"><a href="${unsubscribeUrl}" style="color: inherit">Turn these e-mails off</a>. ${SETTINGS_TEXT}</p>
</div>`,
  };
}

import { renderHtml } from '../../html.js';

const OPT_OUT_TEXT =
  'To turn these e-mails off, open Changeover, go to More, then Settings, and switch off E-mail under Reminders.';

export function composeReminderMail({ summary, notification: { title, body } }) {
  return {
    subject: `${summary} · ${title}`,
    text: `${title}\n\n${body}\n\n${OPT_OUT_TEXT}\n`,
    html: renderHtml`<div style="font-family: sans-serif; max-width: 480px">
<h1 style="font-size: 20px">${title}</h1>
<p style="font-size: 16px">${body}</p>
<p style="font-size: 13px; color: #565c64">${OPT_OUT_TEXT}</p>
</div>`,
  };
}

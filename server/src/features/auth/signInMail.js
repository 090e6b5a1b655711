import { renderHtml } from '../../html.js';
import { CODE_LIFETIME_MINUTES } from './signInCodes.js';

export function buildSignInMail(email, code) {
  const instruction = 'Enter this code in Changeover to sign in:';
  const note = `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this e-mail.`;
  return {
    to: email,
    subject: `${code} is your Changeover code`,
    text: `${instruction}\n\n${code}\n\n${note}\n`,
    html: renderHtml`<div style="font-family: sans-serif; font-size: 16px">
  <p>${instruction}</p>
  <p style="font-size: 32px; font-weight: bold; letter-spacing: 4px">${code}</p>
  <p>${note}</p>
</div>`,
  };
}

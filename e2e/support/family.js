const { randomUUID } = require('node:crypto');
const { createAccount, generateEmail } = require('./api');

const createInvite = (owner, email = generateEmail()) =>
  owner.request('POST', '/v1/invites', { email });

/** Returns the account of a new member of `owner`'s family. */
async function addMember(owner, email = generateEmail()) {
  const { code } = await createInvite(owner, email);
  const member = await createAccount(email);
  await member.request('POST', '/v1/invites/accept', { code });
  return member;
}

const subscribe = (owner) =>
  owner.request('PUT', '/v1/subscription', { receipt: `dev-receipt-${randomUUID()}` });

const lapseSubscription = (owner) => owner.request('DELETE', '/dev/subscription');

/** @param {'Family' | 'Subscription' | 'Settings'} name */
async function openFromMore(page, name) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

module.exports = { addMember, createInvite, lapseSubscription, openFromMore, subscribe };

export const INVITE_MESSAGES = {
  validation_failed: 'Check the e-mail address and try again.',
  already_member: 'They’re already in your family.',
  limit_exceeded: 'Your family is full. Remove a member or revoke an invite first.',
  rate_limited: 'That’s all the invites you can send today. Try again tomorrow.',
  invite_used: 'They’ve already joined. You can remove them under Members.',
};

export const buildJoinMessages = (email) => ({
  invite_not_found: 'We can’t find that invite. Check the code, or ask for a new invite.',
  invite_expired: 'This invite has expired. Ask the person who invited you to send it again.',
  invite_used: 'This invite has already been used. Ask for a new one.',
  invite_revoked: 'This invite was cancelled by the person who sent it. Ask for a new one.',
  invite_wrong_address: `This invite was sent to a different address than ${email}. Sign in with that address, or ask for an invite to this one.`,
  already_member: 'You’re already in this family.',
  in_other_family:
    'You can be in one family at a time. Leave your current one on the Family screen, then join.',
  family_has_players:
    'You can be in one family at a time, and yours has players. Invite them to your family instead, or export your season and delete your players first. Nothing was changed.',
  family_has_members:
    'You can be in one family at a time, and yours has other members. Invite them to your family instead, or remove your members first. Nothing was changed.',
  family_has_subscription:
    'You can be in one family at a time, and yours has a subscription. Invite them to your family instead, or cancel it and join once it has ended. Nothing was changed.',
});

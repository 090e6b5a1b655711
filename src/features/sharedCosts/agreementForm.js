import { v5 as deriveId } from 'uuid';
import { validateCostAgreement } from '../../../server/src/domain/sharedCosts.js';
import { buildRecordSchema } from '../../forms/buildRecordSchema';
import { describeFieldErrorCode } from '../../forms/describeFieldErrorCode';
import { findPercentError, parsePercent } from '../expenses/percentRules';

/** @import { Account, CostAgreement } from '../../api/types' */

const DEFAULT_PERCENT = 50;

const ERROR_MESSAGES = {
  required: 'Enter a name',
  same_payer: 'The two payers must be different',
};

/** Derived, so that two phones that turn shared costs on offline write one record. */
export const getAgreementId = (familyId) => deriveId('cost-agreement', familyId);

/** A schedule-only member, such as a coach, never logs an expense. */
export const listLinkableMembers = ({ members }) =>
  members.filter(({ isScheduleOnly }) => !isScheduleOnly);

/**
 * The first payer is the owner on every phone. Two parents who each turn shared costs on offline
 * therefore mean the same person by each payer, and their expenses keep their meaning.
 *
 * @param {Account} account
 * @returns {Omit<CostAgreement, 'id'>}
 */
export function buildDefaultAgreement(account) {
  const { user, family } = account;
  const members = listLinkableMembers(account);
  const owner = members.find(({ userId }) => userId === family.ownerUserId);
  const others = members.filter((member) => member !== owner);
  const second = others.length === 1 ? others[0] : others.find(({ userId }) => userId === user.id);
  return {
    isEnabled: true,
    firstPayerName: owner.displayName,
    firstPayerUserId: owner.userId,
    secondPayerName: second?.displayName ?? '',
    secondPayerUserId: second?.userId ?? null,
    firstPayerPercent: DEFAULT_PERCENT,
  };
}

export const toAgreementValues = ({ id, ...agreement }) => ({
  ...agreement,
  firstPayerPercent: String(agreement.firstPayerPercent),
});

export const toAgreementFields = (values) => ({
  ...values,
  firstPayerName: values.firstPayerName.trim(),
  secondPayerName: values.secondPayerName.trim(),
  firstPayerPercent: parsePercent(values.firstPayerPercent),
});

const describeError = ({ field, code }) => ({
  name: field,
  message: ERROR_MESSAGES[code] ?? describeFieldErrorCode(code),
});

const listErrors = (values) =>
  [
    ...validateCostAgreement(toAgreementFields(values)).map(describeError),
    { name: 'firstPayerPercent', message: findPercentError(values.firstPayerPercent) },
  ].filter(({ message }) => message);

export const AGREEMENT_SCHEMA = buildRecordSchema(listErrors);

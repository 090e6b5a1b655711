import { createSynonymLookup } from './text.js';

export const findStatus = createSynonymLookup({
  planned:
    'planned, plan, planning, maybe, considering, interested, not entered, upcoming, ' +
    'not yet, no, n, false',
  entered:
    'entered, registered, signed up, confirmed, accepted, selected, paid, in, yes, main draw, ' +
    'y, x, true, qualifying, alternate, waitlist, waitlisted',
  withdrawn: 'withdrawn, withdrew, withdraw, wd, cancelled, canceled, dropped',
  completed: 'completed, complete, done, played, finished',
});

export const findCategory = createSynonymLookup({
  entry_fee:
    'entry fee, entry, entries, fee, registration, registration fee, tournament fee, ' +
    'tournament entry',
  travel:
    'travel, hotel, lodging, accommodation, airbnb, flight, airfare, airline, air, plane, auto, car, rental car, ' +
    'car rental, gas, fuel, petrol, mileage, parking, toll, taxi, uber, train, transport, ' +
    'transportation',
  equipment:
    'equipment, gear, racquet, racket, string, stringing, restring, restringing, shoe, grip, ' +
    'ball, apparel, clothes, clothing',
  coaching: 'coaching, coach, lesson, private lesson, clinic, training, academy, camp, hitting',
  food: 'food, meal, breakfast, lunch, dinner, snack, groceries, restaurant, dining, food & drink, coffee',
  other: 'other, misc, miscellaneous',
});

export const findNonSpendingKind = createSynonymLookup({
  money_in:
    'credit, cr, in, money in, income, inflow, received, refund, return, reimbursement, ' +
    'paycheck, wage, salary, prize money, sponsorship',
  repayment: 'payment, repayment, payback, settlement, settle up, transfer, credit card payment',
});

export const findBooleanWord = createSynonymLookup({
  yes: 'yes, y, true, x, 1, alternate',
  no: 'no, n, false, 0, not shared',
});

export const findAlternateWord = createSynonymLookup({ yes: 'alternate, waitlist, waitlisted' });

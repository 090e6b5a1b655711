import { appendWrites, rejectWrite, requeueRejectedWrite } from './queueRules';
import { buildCreate, buildUpdate } from './writes';

const PROBLEM = { code: 'validation_failed' };

const updateTournament = (fields, id = 'first') => buildUpdate('tournaments', id, fields);
const updatePlayer = (fields) => buildUpdate('players', 'maya', fields);
const rejectFirst = (...pending) => rejectWrite({ pending, rejected: [] }, pending[0].key, PROBLEM);
const listRejectedFields = ({ rejected }) => rejected.map(({ write }) => write.fields);

describe.each([
  ['is already queued', (write, laterWrite) => rejectFirst(write, laterWrite)],
  ['is saved afterwards', (write, laterWrite) => appendWrites(rejectFirst(write), [laterWrite])],
])('a rejected update, when a later one %s', (_title, rejectBefore) => {
  it('loses the field that the later one sets', () => {
    const queue = rejectBefore(
      updateTournament({ startDate: '2027-03-20', notes: 'v2' }),
      updateTournament({ notes: 'v3' }),
    );

    expect(listRejectedFields(queue)).toEqual([{ startDate: '2027-03-20' }]);
  });

  it('is removed when the later one sets all of its fields', () => {
    const queue = rejectBefore(updateTournament({ name: '' }), updateTournament({ name: 'Cup' }));

    expect(queue.rejected).toEqual([]);
  });

  it('ignores an update of another record', () => {
    const queue = rejectBefore(
      updateTournament({ notes: 'v2' }),
      updateTournament({ notes: 'v3' }, 'second'),
    );

    expect(listRejectedFields(queue)).toEqual([{ notes: 'v2' }]);
  });

  it('keeps its allergy when the later one adds another', () => {
    const queue = rejectBefore(
      updatePlayer({ addAllergies: ['peanut'] }),
      updatePlayer({ addAllergies: ['egg'] }),
    );

    expect(listRejectedFields(queue)).toEqual([{ addAllergies: ['peanut'] }]);
  });

  it('no longer removes an allergy that the later one adds', () => {
    const queue = rejectBefore(
      updatePlayer({ removeAllergies: ['peanut', 'egg'] }),
      updatePlayer({ addAllergies: ['peanut'] }),
    );

    expect(listRejectedFields(queue)).toEqual([{ removeAllergies: ['egg'] }]);
  });
});

it('retries a rejected update without the value that was replaced', () => {
  const write = updateTournament({ name: 'Cup', notes: 'v2' });
  const queue = rejectFirst(write, updateTournament({ notes: 'v3' }));

  const { pending } = requeueRejectedWrite(queue, write.key);

  expect(pending.map(({ fields }) => fields)).toEqual([{ notes: 'v3' }, { name: 'Cup' }]);
});

it('removes a rejected upsert when the record is saved again', () => {
  const saveBudget = (amountCents) => buildCreate('budgets', { id: 'budget', amountCents });

  const queue = appendWrites(rejectFirst(saveBudget(100)), [saveBudget(200)]);

  expect(queue.rejected).toEqual([]);
});

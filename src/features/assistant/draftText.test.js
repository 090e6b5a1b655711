import { listDraftLines } from './draftText';

it.each(['Dates not found', 'Entry deadline not found', 'Withdrawal deadline not found'])(
  'says "%s" of a draft that has only a name',
  (expected) => {
    expect(listDraftLines({ name: 'Valley Spring Open' }, {})).toContain(expected);
  },
);

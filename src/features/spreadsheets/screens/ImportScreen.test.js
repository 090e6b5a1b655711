import { act, screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildCostAgreement,
  buildExpense,
  buildPlayer,
  buildTournament,
} from '../../../../dev/jest/builders';
import { createProblem } from '../../../../dev/jest/createFakeApi';
import { pickDate } from '../../../../dev/jest/FakeDatePicker';
import { renderScreen } from '../../../../dev/jest/render';

const PREVIEW_URL = '/v1/imports/previews';
const player = buildPlayer({ name: 'Maya' });
const record = {
  playerId: player.id,
  tournamentId: null,
  date: '2026-03-04',
  amountCents: 8640,
  refundCents: 0,
  currency: 'USD',
  category: 'food',
  note: 'Lunch',
};
const savedExpense = buildExpense({ ...record, note: 'Team lunch' });
const NEW_ROW = { rowNumber: 2, status: 'new', record, issues: [] };

function buildPreview(overrides) {
  return {
    sheetName: '',
    sheetNames: [''],
    suggestedCollection: null,
    columns: [
      { header: 'When', sample: '3/4/26' },
      { header: 'Damage', sample: '86,40' },
    ],
    fields: ['date', 'amount'].map((name) => ({ name, isRequired: true })),
    columnIndexes: { date: 0, amount: 1 },
    questions: [],
    rows: [NEW_ROW],
    previewHash: 'hash',
    ...overrides,
  };
}

async function renderImport(options) {
  const params = { collection: 'expenses' };
  const app = await renderScreen('Import', {
    params,
    records: {
      players: [player],
      expenses: [savedExpense],
      costAgreements: [buildCostAgreement()],
    },
    ...options,
  });
  const press = async (name, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }));
  const listRequests = (url) => app.api.requests.filter((request) => request.url === url);
  const getLastOptions = (url) => JSON.parse(listRequests(url).at(-1).data.get('options'));
  const chooseFile = (file) => {
    const pickedFile = { name: 'costs.csv', size: 100, formPart: 'file', ...file };
    app.services.filePicker.pickSpreadsheet.mockResolvedValue(pickedFile);
    return press('Choose a file');
  };
  app.api.on('post', '/v1/imports', () => ({ savedCount: 1 }));
  return { ...app, press, chooseFile, listRequests, getLastOptions };
}

async function openColumns(overrides) {
  const app = await renderImport();
  app.api.on('post', PREVIEW_URL, () => buildPreview(overrides));
  await app.chooseFile();
  return app;
}

async function continuePastColumns(overrides) {
  const app = await openColumns(overrides);
  await app.press('Continue');
  return app;
}

describe('choosing the spreadsheet', () => {
  it('rejects a file over 2 MB without uploading it', async () => {
    const { chooseFile, listRequests } = await renderImport();
    await chooseFile({ size: 3_000_000 });
    expect(await screen.findByText(/more than 2 MB/)).toBeOnTheScreen();
    expect(listRequests(PREVIEW_URL)).toEqual([]);
  });

  it('names the row that makes a file unreadable', async () => {
    const { api, chooseFile } = await renderImport();
    const errors = [{ field: 'rows.7' }];
    api.failNext('post', PREVIEW_URL, createProblem(422, 'malformed_csv', { errors }));
    await chooseFile();
    expect(await screen.findByText(/Row 7 has a quotation mark/)).toBeOnTheScreen();
  });

  it('uploads rows from the clipboard', async () => {
    const { api, services, press, listRequests } = await renderImport();
    api.on('post', PREVIEW_URL, () => buildPreview());
    services.clipboard.getText.mockResolvedValue('3/4/26\t5');
    await press('Paste rows');
    await press('Paste what I copied');
    await press('Continue');
    await screen.findByText('Match columns');
    expect(listRequests(PREVIEW_URL)[0].data.get('text')).toBe('3/4/26\t5');
  });

  it('is disabled offline, and says why', async () => {
    const { services } = await renderImport();
    await act(async () => services.connectivity.emit(false));
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
    expect(screen.getByText('Spreadsheets need a connection.')).toBeOnTheScreen();
  });

  it('is locked for a view-only member', async () => {
    await renderImport({ account: buildAccount({ access: 'calendar', role: 'member' }) });
    expect(screen.getByText('You have view-only access')).toBeOnTheScreen();
  });
});

describe('matching columns', () => {
  it('waits for a column for each required field', async () => {
    await openColumns({ columnIndexes: { date: 0 } });
    expect(await screen.findByText('Choose a column for the amount.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('sends the corrected match', async () => {
    const { press, getLastOptions } = await openColumns({ columnIndexes: { date: 0 } });
    await press('Damage: Leave out');
    await press('Amount', 'radio');
    await press('Continue');
    expect(getLastOptions(PREVIEW_URL).columnIndexes).toEqual({ date: 0, amount: 1 });
  });
});

describe('questions', () => {
  const questions = [
    { id: 'dateOrder', example: '3/4/26', answer: null },
    { id: 'deadlineTime', example: '3/1/26', answer: null },
  ];

  it('waits until every question is answered', async () => {
    const { press } = await continuePastColumns({ questions });
    await press('Day first', 'radio');
    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  it.each([
    [{ id: 'startMonth', example: 'Nov 6' }, 'Nov', '11'],
    [{ id: 'currency:$', example: '$', choices: ['USD', 'CAD'] }, 'CAD', 'CAD'],
    [{ id: 'player:sam', example: 'Sam' }, 'Maya', player.id],
    [{ id: 'emptyTournament', example: 'Desert Open' }, 'Same tournament', 'above'],
    [{ id: 'negativeAmounts', example: '-85.00' }, 'Money spent', 'spending'],
    [{ id: 'dotInAmounts', example: '3.000' }, 'Thousands', 'thousands'],
    [{ id: 'entryFees', example: '$65', choices: ['all', 'none'] }, 'All of them', 'all'],
    [{ id: 'payer:dad', example: 'Dad' }, 'Sam', 'second'],
    [{ id: 'payer', example: '' }, 'Neither', 'none'],
    [{ id: 'midnight', example: 'May 31 midnight' }, 'End of that day', 'end'],
  ])('sends the answer to %j', async (question, label, expectedAnswer) => {
    const { press, getLastOptions } = await continuePastColumns({
      questions: [{ ...question, answer: null }],
    });
    await press(label, 'radio');
    await press('Preview');
    expect(getLastOptions(PREVIEW_URL).answers).toEqual({ [question.id]: expectedAnswer });
  });

  it('opens the player form with the name from the sheet', async () => {
    const { press } = await continuePastColumns({
      questions: [{ id: 'player:sam', example: 'Sam', answer: null }],
    });
    await press('Add a player');
    expect(await screen.findByDisplayValue('Sam')).toBeOnTheScreen();
  });

  it('sends the answers', async () => {
    const { press, getLastOptions } = await continuePastColumns({ questions });
    await press('Day first', 'radio');
    await press('Choose a time');
    await pickDate('11:59');
    await press('Preview');
    expect(getLastOptions(PREVIEW_URL).answers).toEqual({
      dateOrder: 'day_first',
      deadlineTime: '11:59',
    });
  });
});

describe('after the import', () => {
  async function importOneExpense() {
    const app = await continuePastColumns();
    await app.press('Import 1 expense');
    return app;
  }

  it('opens the season that the expenses went to', async () => {
    const { navigation, press } = await importOneExpense();
    await press('See the season');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Season',
      params: { season: 2026 },
    });
  });

  it('starts another import', async () => {
    const { press } = await importOneExpense();
    await press('Import more');
    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });
});

describe('preview', () => {
  it('names the row and the cause of a problem', async () => {
    const issues = [{ field: 'amount', code: 'amount_not_a_number', value: 'free' }];
    await continuePastColumns({
      rows: [{ rowNumber: 9, status: 'invalid', summary: 'x', issues }],
    });
    expect(await screen.findByText('Amount “free” isn’t a number')).toBeOnTheScreen();
    expect(screen.getByText('Row 9')).toBeOnTheScreen();
  });

  it('includes duplicates only on request', async () => {
    const rows = [NEW_ROW, { ...NEW_ROW, rowNumber: 3, status: 'duplicate' }];
    const { press, getLastOptions } = await continuePastColumns({ rows });
    await screen.findByRole('button', { name: 'Import 1 expense' });
    await press(/Import duplicates too/, 'switch');
    await press('Import 2 expenses');
    expect(getLastOptions('/v1/imports').shouldSaveDuplicates).toBe(true);
  });

  it.each([
    ['leaves out a new row', 'new', 'Import 1 expense'],
    ['includes one duplicate', 'duplicate', 'Import 2 expenses'],
    ['includes a skipped row', 'skipped', 'Import 2 expenses'],
  ])('%s on a tap', async (_, status, buttonLabel) => {
    const row = { ...NEW_ROW, rowNumber: 3, status, record: { ...record, note: 'Grips' } };
    const { press, getLastOptions } = await continuePastColumns({ rows: [NEW_ROW, row] });
    await press(/Grips/, 'checkbox');
    await press(buttonLabel);
    expect(getLastOptions('/v1/imports').toggledRowNumbers).toEqual([3]);
  });

  it('includes every duplicate after one was included singly', async () => {
    const { press } = await continuePastColumns({ rows: [{ ...NEW_ROW, status: 'duplicate' }] });
    await press(/Lunch/, 'checkbox');
    await press(/Import duplicates too/, 'switch');
    expect(screen.getByRole('checkbox', { name: /Lunch/ })).toBeChecked();
  });

  it.each([
    [{ recordId: savedExpense.id }, 'You already have $86.40 · Food · Team lunch'],
    [{ rowNumber: 7 }, 'Same as row 7'],
  ])('shows what a duplicate matched', async (match, expectedText) => {
    await continuePastColumns({ rows: [{ ...NEW_ROW, status: 'duplicate', match }] });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows who paid and that payer’s share', async () => {
    const sharedRecord = { ...record, payer: 'second', firstPayerPercent: 60 };
    await continuePastColumns({ rows: [{ ...NEW_ROW, record: sharedRecord }] });
    expect(await screen.findByText(/Sam paid · Sam’s share is 40%/)).toBeOnTheScreen();
  });

  it('totals the entry fees of the included tournaments only', async () => {
    const rows = ['Desert Open', 'Hill Cup'].map((name, index) => ({
      ...NEW_ROW,
      rowNumber: index + 2,
      record: buildTournament({ playerId: player.id, name }),
      entryFee: record,
    }));
    const { api, chooseFile, press } = await renderImport({
      params: { collection: 'tournaments' },
    });
    api.on('post', PREVIEW_URL, () => buildPreview({ rows }));
    await chooseFile();
    await press('Continue');
    await press(/Hill Cup/, 'checkbox');
    expect(screen.getByText('$86.40 in entry fees')).toBeOnTheScreen();
  });

  it('returns to the columns on Back', async () => {
    const { press } = await continuePastColumns();
    await screen.findByText('Ready to import');
    await press('Back');
    expect(await screen.findByText('Match columns')).toBeOnTheScreen();
  });

  it('retries a timed-out confirmation with the same idempotency key', async () => {
    const { api, press, listRequests } = await continuePastColumns();
    api.failNext('post', '/v1/imports', 'timeout');
    await press('Import 1 expense');
    await screen.findByText(/took too long/);
    await press('Import 1 expense');
    await screen.findByText('1 expense imported');
    const keys = listRequests('/v1/imports').map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('offers a new preview when the family’s records have changed', async () => {
    const { api, press } = await continuePastColumns();
    api.failNext('post', '/v1/imports', createProblem(409, 'preview_outdated'));
    await press('Import 1 expense');
    api.on('post', PREVIEW_URL, () =>
      buildPreview({ rows: [{ ...NEW_ROW, status: 'duplicate' }] }),
    );
    await press('Refresh');
    expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });
});

it('reads the same file as the collection that its headers fit better', async () => {
  const app = await openColumns({ suggestedCollection: 'tournaments', rows: [] });

  await app.press('Import as tournaments');
  await app.press('Continue');

  expect(app.getLastOptions(PREVIEW_URL).collection).toBe('tournaments');
});

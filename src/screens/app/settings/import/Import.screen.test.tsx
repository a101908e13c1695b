import { screen } from '@testing-library/react-native';
import { buildErrorResponse, NO_RESPONSE } from '../../../../../test/support/mockApi';
import { pressButton, renderScreen } from '../../../../../test/support/renderApp';

const FILE = { name: 'weights.csv', sizeBytes: 100, readText: async () => 'file content' };
const SUMMARY = {
  unitQuestion: null,
  dateOrderQuestion: null,
  weighInCount: 2,
  intakeDayCount: 0,
  firstDate: '2026-08-26',
  lastDate: '2026-09-02',
  weightKgPoints: [
    { date: '2026-08-26', value: 82 },
    { date: '2026-09-02', value: 81 },
  ],
  intakeKcalPoints: [],
  skippedRows: [
    { reason: 'invalid_date', count: 1, examples: [{ lineNumber: 4, text: 'Average, 81.5' }] },
  ],
};

async function chooseFile(handleImport, file = FILE) {
  const result = await renderScreen('Settings', {
    params: { screen: 'Import' },
    handlers: { 'POST /imports': handleImport },
  });
  result.services.files.pickTextFile = async () => file;
  await pressButton('Choose a file');
  return result;
}

it('previews the date range', async () => {
  await chooseFile(SUMMARY);

  expect(await screen.findByText('Aug 26, 2026 – Sep 2, 2026')).toBeOnTheScreen();
});

it('lists the skipped rows of a reason', async () => {
  await chooseFile(SUMMARY);

  await pressButton(/Date missing/);

  expect(screen.getByText('Average, 81.5')).toBeOnTheScreen();
});

it('imports with the answers to both questions', async () => {
  const dateOrderQuestion = {
    lineNumber: 2,
    dateText: '01/02/2026',
    options: [{ dateOrder: 'mdy', date: '2026-01-02' }],
  };
  const { api } = await chooseFile(({ body }) => ({
    ...SUMMARY,
    unitQuestion: body.unit ? null : { lineNumber: 2, amount: 180 },
    dateOrderQuestion: body.dateOrder ? null : dateOrderQuestion,
  }));

  await pressButton(/Pounds/);
  await pressButton(/January 2, 2026/);
  await pressButton('Import');

  await screen.findByText('2 weigh-ins added');
  expect(api.listRequests('POST /imports').at(-1).body).toEqual({
    fileContent: 'file content',
    unit: 'lb',
    dateOrder: 'mdy',
    dryRun: false,
  });
});

it('offers no import when nothing is new', async () => {
  await chooseFile({ ...SUMMARY, weighInCount: 0, firstDate: null, lastDate: null });

  await screen.findByText('Nothing new to import');
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

it('refuses a file of over 10 MB without uploading it', async () => {
  const { api } = await chooseFile(SUMMARY, { ...FILE, sizeBytes: 11_000_000 });

  await screen.findByText(/It's over 10 MB/);
  expect(api.listRequests('POST /imports')).toEqual([]);
});

it("names the cause of the server's refusal", async () => {
  await chooseFile(buildErrorResponse(400, 'columns_not_found'));

  expect(await screen.findByText(/Name the columns Date, Weight and Calories/)).toBeOnTheScreen();
});

it('retries the same file after a connection failure', async () => {
  const { api } = await chooseFile(NO_RESPONSE);
  await screen.findByText("We couldn't check the file");
  api.handlers['POST /imports'] = SUMMARY;

  await pressButton('Retry');

  expect(await screen.findByText('weights.csv')).toBeOnTheScreen();
});

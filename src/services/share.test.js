import Share from 'react-native-share';
import { share } from './share';

// The library ships no mock.
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { fileName: 'season.csv', mimeType: 'text/csv', base64: 'YSxi' };

test('shares text with its title as the e-mail subject', async () => {
  await share.shareText({ title: 'Join our family', message: 'https://example.com/invite' });

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    subject: 'Join our family',
    message: 'https://example.com/invite',
  });
});

test('shares a file as a named data URL from internal storage', async () => {
  await share.shareFile(FILE);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    urls: ['data:text/csv;base64,YSxi'],
    filenames: ['season.csv'],
    useInternalStorage: true,
  });
});

test.each([
  ['shareText', { title: 'Title', message: 'Message' }],
  ['shareFile', FILE],
])('%s does not treat a closed share sheet as a failure', async (method, content) => {
  await share[method](content);

  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

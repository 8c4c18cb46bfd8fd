import Share from 'react-native-share';
import { createShareAdapter } from './createShareAdapter';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const share = createShareAdapter({
  files: { getUri: path => `file://${path}` },
});

test('shares a file by URI and MIME type', async () => {
  await share.shareFile({ path: '/cache/a.zip', mimeType: 'application/zip' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/a.zip',
    type: 'application/zip',
    failOnCancel: false,
  });
});

test('shares text as a message', async () => {
  await share.shareText('ABCD-2345');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'ABCD-2345',
    failOnCancel: false,
  });
});

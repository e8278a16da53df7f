import { Share } from 'react-native';

import { deviceShareSheet } from './deviceShareSheet.js';

jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

test('the link is part of the message, the only field that Android shares', async () => {
  await deviceShareSheet.shareLink({
    title: 'Fira',
    text: 'Fira · Vic',
    url: 'https://example.cat/a',
  });

  expect(Share.share.mock.calls[0][0].message).toBe('Fira · Vic\nhttps://example.cat/a');
});

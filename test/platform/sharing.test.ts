import { shareAsync } from 'expo-sharing';

import { sharing } from '@/lib/platform/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('resolves while another share sheet is open', async () => {
  jest.mocked(shareAsync).mockRejectedValue(Object.assign(new Error(), { code: 'ERR_SHARING_IN_PROGRESS' }));

  await expect(sharing.shareFile('file:///backup.json', 'application/json')).resolves.toBeUndefined();
});

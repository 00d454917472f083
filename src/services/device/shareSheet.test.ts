import { Share } from 'react-native';

import { createDeviceShareSheet } from './shareSheet';

it('passes the text to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await createDeviceShareSheet().shareText('gilmoa://join?code=K7MQ2XPA');

  expect(share).toHaveBeenCalledWith({ message: 'gilmoa://join?code=K7MQ2XPA' });
});

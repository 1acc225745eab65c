import { createDevicePrivacyCover } from './devicePrivacyCover';

const mockConfigureCover = jest.fn();

jest.mock('expo', () => ({ requireNativeModule: () => ({ configureCover: mockConfigureCover }) }));

test('the options reach the native module in its parameter order', async () => {
  await createDevicePrivacyCover().configureCover({ isEnabled: true, isLocked: false, unlockLabel: 'Unlock' });

  expect(mockConfigureCover).toHaveBeenCalledWith(true, false, 'Unlock');
});

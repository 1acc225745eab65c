import { readInfoPlist } from './prebuild';

it('generates the iOS project', () => {
  expect(readInfoPlist().CFBundleDisplayName).toBe('Rondo');
});

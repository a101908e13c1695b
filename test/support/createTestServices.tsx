import { View } from 'react-native';
import { setActiveAccountId } from '@/lib/memberStore';
import { resetDevSettings } from '../../dev/controls/devSettings';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { clockOffsetSetting, timeZoneSetting } from '../../dev/standIns/fakeClock';
import { buildTokens, TEST_TIME } from './builders';
import { createMemoryStorage } from './memoryStorage';

/** Confirm it with fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', date). */
function TestDateTimePicker(props) {
  return <View testID="dateTimePicker" {...props} />;
}

/** The stand-ins of a phone with empty storage, whose clock starts at TEST_TIME. */
export function createTestServices({ isSignedIn = true, ...overrides } = {}) {
  resetDevSettings();
  clockOffsetSetting.set(Date.parse(TEST_TIME) - Date.now());
  timeZoneSetting.set('UTC');
  const services = {
    ...createFakeServices('https://api.example.com', createMemoryStorage()),
    DateTimePicker: TestDateTimePicker,
    ...overrides,
  };
  if (isSignedIn) {
    services.tokenStore.writeTokens(buildTokens());
    setActiveAccountId(services.storage, 'account-1');
  }
  return services;
}

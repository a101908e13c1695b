// First, so that its mocks precede the adapters.
import { permissionRequests } from './support/mockPlatformLibraries';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { setActiveAccountId } from '@/lib/memberStore';
import { createNativeServices } from '@/services/createNativeServices';
import { buildHome, buildTokens } from './support/builders';
import { mockApi } from './support/mockApi';
import { pressButton } from './support/renderApp';

const API_URL = 'https://api.example.com';

let RootComponent;
let startupRequests;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((_name, getComponent) => {
    RootComponent = getComponent();
  });
  require('../index');
  startupRequests = [...permissionRequests];
});

beforeEach(() => {
  permissionRequests.length = 0;
});

it('requests no permission while its modules load', () => {
  expect(startupRequests).toEqual([]);
});

it.each(['trendward.geofences', 'trendward.location-updates'])(
  'defines the task %s before any component mounts',
  (taskName) => {
    expect(require('expo-task-manager').isTaskDefined(taskName)).toBe(true);
  },
);

it('requests no permission between a first start and sign-in', async () => {
  mockApi({});
  render(<RootComponent />);

  await pressButton('Skip');
  await screen.findByRole('button', { name: /code/i });

  expect(permissionRequests).toEqual([]);
});

it("requests no permission when it starts at a member's Home", async () => {
  const { storage, tokenStore } = createNativeServices(API_URL);
  tokenStore.writeTokens(buildTokens());
  setActiveAccountId(storage, 'account-1');
  mockApi({ 'GET /home': buildHome() });

  render(<RootComponent />);
  await screen.findByText('Log meal');
  await act(async () => undefined);

  expect(permissionRequests).toEqual([]);
});

it.each(['camera', 'location', 'notifications', 'speech'])(
  'reaches the platform when the %s permission is requested',
  async (capability) => {
    await createNativeServices(API_URL)[capability].permission.request();

    expect(permissionRequests).toEqual([capability]);
  },
);

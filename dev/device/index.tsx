import { useReactQueryDevTools } from '@dev-plugins/react-query';
import { useQueryClient } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/App';
import { startRestaurantAlerts } from '@/lib/restaurants/startRestaurantAlerts';
import { createNativeServices } from '@/services/createNativeServices';
import { BillingControls } from '../controls/BillingControls';
import { DevPanel } from '../controls/DevPanel';
import { createFakeBilling } from '../standIns/fakeBilling';

const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0];
const nativeServices = createNativeServices(
  process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHost}:3000`,
);
const billing = createFakeBilling();
const services = { ...nativeServices, billing };

function QueryDevTools(): null {
  useReactQueryDevTools(useQueryClient());
  return null;
}

startRestaurantAlerts(services);
registerRootComponent(() => (
  <App services={services}>
    <QueryDevTools />
    <DevPanel>
      <BillingControls />
    </DevPanel>
  </App>
));

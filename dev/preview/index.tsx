import { registerRootComponent } from 'expo';
import { createMMKV } from 'react-native-mmkv';
import { App } from '@/App';
import { startRestaurantAlerts } from '@/lib/restaurants/startRestaurantAlerts';
import { toKeyValueStore } from '@/services/storage/toKeyValueStore';
import { BillingControls } from '../controls/BillingControls';
import { ClockControls } from '../controls/ClockControls';
import { DevPanel } from '../controls/DevPanel';
import { setDevSetting } from '../controls/devSettings';
import { HealthControls } from '../controls/HealthControls';
import { LocationControls } from '../controls/LocationControls';
import { MealControls } from '../controls/MealControls';
import { NetworkControls } from '../controls/NetworkControls';
import { NotificationBanner } from '../controls/NotificationBanner';
import { PermissionControls } from '../controls/PermissionControls';
import { createFakeServices } from '../standIns/createFakeServices';
import './preview.css';

// In a browser, MMKV uses localStorage and offers no encryption.
const services = createFakeServices(process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000', {
  openStore: (id) => toKeyValueStore(createMMKV({ id })),
});

// End-to-end tests script the stand-ins through these globals.
Object.assign(globalThis, { services, setDevSetting });

startRestaurantAlerts(services);
registerRootComponent(() => (
  <App services={services}>
    <DevPanel>
      <NetworkControls />
      <ClockControls />
      <BillingControls />
      <MealControls services={services} />
      <HealthControls services={services} />
      <LocationControls services={services} />
      <PermissionControls />
    </DevPanel>
    <NotificationBanner services={services} />
  </App>
));

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { requireHttpsUrl } from '@/api/requireHttpsUrl';
import { App } from '@/App';
import { startRestaurantAlerts } from '@/lib/restaurants/startRestaurantAlerts';
import { createNativeServices } from '@/services/createNativeServices';

const services = createNativeServices(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL));

// Outside React, because the system also starts the app in the background with no interface.
startRestaurantAlerts(services);
registerRootComponent(() => createElement(App, { services }));

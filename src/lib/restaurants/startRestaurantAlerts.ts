import type { Services } from '@/services/services.types';

export function startRestaurantAlerts(_services: Services): void {}

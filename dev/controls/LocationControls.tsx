import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { refreshRestaurantAlerts } from '@/lib/restaurants/startRestaurantAlerts';
import type { FakeServices } from '../standIns/createFakeServices';
import { START_POSITION } from '../standIns/fakeLocation';
import { FICTIONAL_PLACES } from '../standIns/fakeRestaurants';
import { createDevSetting } from './devSettings';
import { SettingChoice } from './SettingChoice';

const DESTINATIONS = {
  Chipotle: FICTIONAL_PLACES.chain,
  'Starbucks next door': FICTIONAL_PLACES.neighbor,
  'Corner Bistro': FICTIONAL_PLACES.independent,
  'Unlisted restaurant': { latitude: 42.53, longitude: -87 },
};
type DestinationName = keyof typeof DESTINATIONS;

const destinationSetting = createDevSetting<DestinationName>('location.destination', 'Chipotle');

export function LocationControls({ services }: { services: FakeServices }): ReactNode {
  const { location, notifications } = services;
  const [areServicesEnabled, setAreServicesEnabled] = useState(location.areServicesEnabled());
  const [statusText, setStatusText] = useState('Each place alerts once a day.');

  async function leaveDestination(): Promise<void> {
    await location.simulateStay(START_POSITION, 0);
    setStatusText('Away from every restaurant.');
  }

  async function simulateVisit(minuteCount: number): Promise<void> {
    // A test login skips the Permissions screen, so the scripted answers are applied here.
    await location.permission.request();
    await notifications.permission.request();
    await leaveDestination();
    await refreshRestaurantAlerts(services);

    const name = destinationSetting.get();
    await location.simulateStay(DESTINATIONS[name], minuteCount * millisecondsInMinute);
    setStatusText(`Arrived at ${name} ${minuteCount} minutes ago.`);
  }

  function switchServices(isEnabled: boolean): void {
    location.setServicesEnabled(isEnabled);
    setAreServicesEnabled(isEnabled);
  }

  return (
    <Card title="Location">
      <SwitchRow
        title="Location services"
        isOn={areServicesEnabled}
        onChange={switchServices}
        className="p-0"
      />
      <SettingChoice
        label="Destination"
        setting={destinationSetting}
        values={Object.keys(DESTINATIONS) as DestinationName[]}
      />
      <View className="flex-row flex-wrap gap-2">
        {[2, 4].map((minuteCount) => (
          <Button
            key={minuteCount}
            label={`Stay ${minuteCount} minutes`}
            variant="secondary"
            size="small"
            onPress={() => simulateVisit(minuteCount)}
          />
        ))}
        <Button label="Leave" variant="secondary" size="small" onPress={leaveDestination} />
      </View>
      <Text tone="muted">{statusText}</Text>
    </Card>
  );
}

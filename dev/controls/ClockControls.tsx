import { useQueryClient } from '@tanstack/react-query';
import axios from 'axios';
import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { DEV_CONSOLE_URL } from '../devConsoleUrl';
import { clockOffsetSetting, timeZoneSetting } from '../standIns/fakeClock';
import { useDevSetting } from './devSettings';
import { SettingChoice } from './SettingChoice';

const TIME_ZONES = [
  ...new Set([
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
    'America/New_York',
    'Europe/Berlin',
    'Asia/Tokyo',
  ]),
];

export function ClockControls(): ReactNode {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const offsetMs = useDevSetting(clockOffsetSetting);
  const timeZone = useDevSetting(timeZoneSetting);
  const offsetsByLabel = {
    '+1 hour': offsetMs + millisecondsInHour,
    '+1 day': offsetMs + millisecondsInDay,
    '+1 week': offsetMs + millisecondsInWeek,
    Reset: 0,
  };

  async function setOffset(newOffsetMs: number): Promise<void> {
    await axios.put(`${DEV_CONSOLE_URL}/clock`, { offsetMs: newOffsetMs });
    clockOffsetSetting.set(newOffsetMs);
    await queryClient.invalidateQueries();
  }

  return (
    <Card title="Clock of the app and the server">
      <Text tone="muted">
        {clock.now().toLocaleString('en', { timeZone, dateStyle: 'full', timeStyle: 'short' })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(offsetsByLabel).map(([label, newOffsetMs]) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            size="small"
            onPress={() => setOffset(newOffsetMs)}
          />
        ))}
      </View>
      <SettingChoice label="Time zone" setting={timeZoneSetting} values={TIME_ZONES} />
    </Card>
  );
}

import { focusManager } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { parseDecimal } from '@/lib/units';
import type { FakeServices } from '../standIns/createFakeServices';
import {
  buildDailySteps,
  buildDailyWeighIns,
  buildWeighIn,
  buildWorkouts,
} from '../standIns/healthSamples';

export function HealthControls({
  services: { health, clock },
}: {
  services: FakeServices;
}): ReactNode {
  const [weightText, setWeightText] = useState('75');
  const weightKg = parseDecimal(weightText);

  const actionsByLabel: Record<string, () => void> = {
    'Send weigh-in': () => health.writeRecords({ weighIns: [buildWeighIn(weightKg, clock.now())] }),
    'Send a week of weigh-ins': () =>
      health.writeRecords({ weighIns: buildDailyWeighIns(weightKg, 7, clock.now()) }),
    'Send five years of weigh-ins': () =>
      health.writeRecords({ weighIns: buildDailyWeighIns(weightKg, 1826, clock.now()) }),
    'Send a run': () => health.writeRecords({ workouts: buildWorkouts(clock.now()).slice(0, 1) }),
    'Send a week of workouts': () => health.writeRecords({ workouts: buildWorkouts(clock.now()) }),
    'Send steps': () => health.writeRecords({ steps: buildDailySteps(28, clock.now()) }),
    'Allow weight only': () => health.setGrantedRecordTypes(['weighIns']),
    'Uninstall Health Connect': () => health.setAvailability('install_required'),
  };

  /** The focus event stands for the member's return from the other app, which starts a sync. */
  function runAction(action: () => void): void {
    action();
    focusManager.onFocus();
  }

  return (
    <Card title="Health store">
      <TextField
        label="Scale reading"
        suffix="kg"
        inputMode="decimal"
        value={weightText}
        onChangeText={setWeightText}
        hint="Records sync once Fitness is connected."
        error={Number.isNaN(weightKg) ? 'Enter a number' : undefined}
      />
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(actionsByLabel).map(([label, action]) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            size="small"
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import {
  BILLING_OUTCOMES,
  billingOutcomeSetting,
  createFakeReceipt,
  receiptSetting,
} from '../standIns/fakeBilling';
import { useDevSetting } from './devSettings';
import { SettingChoice } from './SettingChoice';

export function BillingControls(): ReactNode {
  const receipt = useDevSetting(receiptSetting);
  return (
    <Card title="Billing">
      <SettingChoice
        label="Purchase outcome"
        setting={billingOutcomeSetting}
        values={BILLING_OUTCOMES}
      />
      <View className="-mx-4 -mb-2">
        <SwitchRow
          title="Store account has Pro"
          isOn={receipt !== null}
          onChange={(isOn) => receiptSetting.set(isOn ? createFakeReceipt() : null)}
        />
      </View>
    </Card>
  );
}

import { Chip } from 'heroui-native/chip';
import type { ReactNode } from 'react';

export type ChipTone = 'accent' | 'success' | 'warning' | 'danger' | 'default';

export function StatusChip({ label, tone }: { label: string; tone: ChipTone }): ReactNode {
  return (
    <Chip variant="soft" color={tone} focusable={false} className="pointer-events-none self-center">
      <Chip.Label className="font-semibold text-xs">{label}</Chip.Label>
    </Chip>
  );
}

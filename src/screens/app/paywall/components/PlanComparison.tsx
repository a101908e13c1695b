import { useThemeColor } from 'heroui-native/hooks';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '@/components/Text';

const DAY_COUNT = 7;
const LOGS_PER_DAY = 4;
const CELL_COUNT = DAY_COUNT * LOGS_PER_DAY;
const CELL_SIZE = 16;
const CELL_PITCH = 21;
const GRID_WIDTH = (DAY_COUNT - 1) * CELL_PITCH + CELL_SIZE;
const GRID_HEIGHT = (LOGS_PER_DAY - 1) * CELL_PITCH + CELL_SIZE;

interface PlanCardProps {
  name: string;
  allowance: string;
  logCount: number;
  isHighlighted?: boolean;
}

function PlanCard({ name, allowance, logCount, isHighlighted }: PlanCardProps): ReactNode {
  const [filledColor, emptyColor] = useThemeColor([
    isHighlighted ? 'accent-foreground' : 'accent',
    'surface-secondary',
  ]);
  return (
    <View
      accessible
      className={cn(
        'flex-1 justify-between gap-3 rounded-3xl p-4',
        isHighlighted ? 'bg-accent' : 'bg-surface',
      )}
    >
      <View>
        <Text variant="statistic" tone={isHighlighted ? 'accent-foreground' : 'foreground'}>
          {name}
        </Text>
        <Text variant="caption" tone={isHighlighted ? 'accent-foreground' : 'muted'}>
          {allowance}
        </Text>
      </View>
      <View aria-hidden style={{ aspectRatio: GRID_WIDTH / GRID_HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
          {Array.from({ length: CELL_COUNT }, (_value, index) => (
            <Rect
              key={index}
              x={Math.floor(index / LOGS_PER_DAY) * CELL_PITCH}
              y={(index % LOGS_PER_DAY) * CELL_PITCH}
              width={CELL_SIZE}
              height={CELL_SIZE}
              rx={5}
              fill={index < logCount ? filledColor : emptyColor}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

/** Draws a week of logs on each plan: one column a day, one cell a log. */
export function PlanComparison({ freeLogLimit }: { freeLogLimit: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <PlanCard
        name={t('paywall.free')}
        allowance={t('paywall.freeAllowance', { limit: freeLogLimit })}
        logCount={freeLogLimit}
      />
      <PlanCard
        name={t('paywall.pro')}
        allowance={t('paywall.proAllowance')}
        logCount={CELL_COUNT}
        isHighlighted
      />
    </View>
  );
}

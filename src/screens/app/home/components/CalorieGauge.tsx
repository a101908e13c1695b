import { arc } from 'd3-shape';
import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Text } from '@/components/Text';
import { formatInteger, formatKcal } from '@/lib/formatNumber';

const RADIUS = 56;
const THICKNESS = 10;
const SWEEP_ANGLE = 1.5 * Math.PI;
/** The open bottom of the arc needs no room. */
const HEIGHT = 100;

function drawArc(share: number): string {
  const startAngle = -SWEEP_ANGLE / 2;
  return (
    arc().cornerRadius(THICKNESS / 2)({
      innerRadius: RADIUS - THICKNESS,
      outerRadius: RADIUS,
      startAngle,
      endAngle: startAngle + SWEEP_ANGLE * share,
    }) ?? ''
  );
}

export function CalorieGauge({
  eatenKcal,
  targetKcal,
}: {
  eatenKcal: number;
  targetKcal: number;
}): ReactNode {
  const { t } = useTranslation();
  const [accent, track] = useThemeColor(['accent', 'surface-secondary']);
  const remainingKcal = targetKcal - Math.round(eatenKcal);
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.intake.summary', {
        eaten: formatInteger(eatenKcal),
        target: formatKcal(targetKcal),
      })}
    >
      <Svg
        width={2 * RADIUS}
        height={HEIGHT}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${HEIGHT}`}
      >
        <Path d={drawArc(1)} fill={track} />
        <Path d={drawArc(Math.min(1, eatenKcal / targetKcal))} fill={accent} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center pt-4">
        <Text variant="title" maxFontSizeMultiplier={1.1} className="font-bold leading-7">
          {formatInteger(Math.abs(remainingKcal))}
        </Text>
        <Text variant="footnote" tone="muted" maxFontSizeMultiplier={1.2}>
          {t(remainingKcal < 0 ? 'home.intake.over' : 'home.intake.left')}
        </Text>
      </View>
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { SourceIcon } from '@/api/generated/client.schemas';
// Paths and colours from Simple Icons 16.42 (CC0), whose package is too large to bundle.
import brandIcons from './brandIcons.json';

type Badge = { color: string } & ({ path: string } | { Glyph: LucideIcon; isFilled?: boolean });

const GLYPH_COLOR = '#FFFFFF';
const GENERIC_BADGE: Badge = { color: '#63636C', Glyph: Activity };
const BADGES: Partial<Record<SourceIcon, Badge>> = {
  ...brandIcons,
  apple_health: { color: '#FF2D55', Glyph: Heart, isFilled: true },
  garmin: { color: '#007CC3', Glyph: Triangle, isFilled: true },
  health_connect: { color: '#1A73E8', Glyph: HeartPulse },
  samsung_health: { color: '#0C9D6A', Glyph: PersonStanding },
};

interface SourceBadgeProps {
  sourceApp: string;
  sourceIcon: SourceIcon;
  size?: number;
}

/** The icon of the app that made a record. */
export function SourceBadge({ sourceApp, sourceIcon, size = 40 }: SourceBadgeProps): ReactNode {
  const badge = BADGES[sourceIcon] ?? GENERIC_BADGE;
  const glyphSize = size * 0.6;
  return (
    <View
      accessible
      role="img"
      aria-label={sourceApp}
      className="items-center justify-center border border-white/15"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: badge.color }}
    >
      {'path' in badge ? (
        <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
          <Path d={badge.path} fill={GLYPH_COLOR} />
        </Svg>
      ) : (
        <badge.Glyph
          size={glyphSize}
          color={GLYPH_COLOR}
          fill={badge.isFilled ? GLYPH_COLOR : 'none'}
          strokeWidth={2.5}
        />
      )}
    </View>
  );
}

import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

/** Text that is already large grows less with the system's text size, as in the system's own apps. */
const MAX_FONT_SCALES = {
  display: 1.3,
  title: 1.4,
  statistic: 1.6,
  heading: 2,
  label: 2,
  body: 2,
  caption: 2,
  footnote: 2,
};

const getTextClassName = tv({
  variants: {
    variant: {
      display: 'font-bold text-4xl tracking-tight',
      title: 'font-semibold text-2xl tracking-tight',
      statistic: 'font-semibold text-xl tabular-nums',
      heading: 'font-semibold text-lg',
      label: 'font-medium text-base',
      body: 'font-normal text-base',
      caption: 'font-normal text-sm',
      footnote: 'font-medium text-xs',
    },
    tone: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      accent: 'text-accent',
      'accent-foreground': 'text-accent-foreground',
      success: 'text-success',
      warning: 'text-warning',
      danger: 'text-danger',
      'danger-foreground': 'text-danger-foreground',
    },
  },
});

type TextVariants = VariantProps<typeof getTextClassName>;

/** The name of a theme colour for text and icons. */
export type Tone = NonNullable<TextVariants['tone']>;

export function Text({
  variant = 'body',
  tone = 'foreground',
  className,
  ...props
}: NativeTextProps & TextVariants): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      className={getTextClassName({ variant, tone, className })}
      {...props}
    />
  );
}

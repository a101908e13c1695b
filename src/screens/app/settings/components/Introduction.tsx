import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';

type IntroductionProps = Pick<
  ComponentProps<typeof EmptyState>,
  'icon' | 'tone' | 'title' | 'message'
>;

/** An icon, a heading and a sentence above a screen's content. */
export function Introduction(props: IntroductionProps): ReactNode {
  return <EmptyState {...props} className="grow-0 gap-4 pt-5 pb-0" />;
}

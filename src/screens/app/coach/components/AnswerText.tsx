import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import { useResolveClassNames } from 'uniwind';
import { markdownParser } from '../markdown';

/** A model writes some answers, so none may load an image or open an address. */
const RENDER_RULES: RenderRules = {
  image: () => null,
  link: (_node, children) => children,
  blocklink: (_node, children) => children,
  code_inline: ({ content }) => content,
};

export function AnswerText({ markdown }: { markdown: string }): ReactNode {
  const color = useThemeColor('foreground');
  const bodyStyle = useResolveClassNames('font-normal text-base');
  const boldStyle = useResolveClassNames('font-bold text-base');

  const styles = useMemo(
    () =>
      StyleSheet.create({
        body: { ...bodyStyle, color, gap: 10 },
        // The weight is part of the font family, and Android has no bold variant of it.
        strong: { ...boldStyle, fontWeight: 'normal' },
        heading1: boldStyle,
        heading2: boldStyle,
        heading3: boldStyle,
        paragraph: { marginTop: 0, marginBottom: 0 },
        bullet_list: { gap: 6 },
        ordered_list: { gap: 6 },
        bullet_list_icon: { marginLeft: 2 },
        ordered_list_icon: { marginLeft: 2 },
      }),
    [bodyStyle, boldStyle, color],
  );

  return (
    <Markdown markdownit={markdownParser} rules={RENDER_RULES} style={styles}>
      {markdown}
    </Markdown>
  );
}

import i18n from 'i18next';
import { MarkdownIt } from 'react-native-markdown-display';

const SPOKEN_UNITS = ['kcal', 'kg', 'lb', 'g', 'tbsp'] as const;

export const markdownParser = new MarkdownIt().disable([
  'table',
  'code',
  'fence',
  'blockquote',
  'hr',
]);

/** Returns the words of markdown as sentences, without marks and with units written out. */
export function toSpokenText(markdown: string): string {
  const sentences = markdownParser
    .parse(markdown, {})
    .map(({ children }) =>
      (children ?? [])
        .filter(({ type }) => type !== 'image')
        .map(({ type, content }) => (type.endsWith('break') ? ', ' : content))
        .join('')
        .trim(),
    )
    .filter(Boolean)
    .map((block) => (/[.:!?]$/.test(block) ? block : `${block}.`));

  return SPOKEN_UNITS.reduce(
    (text, unit) =>
      text.replace(
        new RegExp(`(\\d) ?${unit}\\b`, 'g'),
        `$1 ${i18n.t(`coach.voice.spokenUnits.${unit}`)}`,
      ),
    sentences.join(' '),
  );
}

import SearchableMap from 'minisearch/SearchableMap';
import { isEnglishWord } from './english-words.js';
import { splitWords, type Word } from './split-words.js';
import { CONNECTORS, SYNONYMS, UNITS, WORDS } from './vocabulary.js';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_COMPOUND_PART_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 20;

function listWords(phrases: string[]): string[] {
  return splitWords(phrases.join(' ')).map((word) => word.text);
}

/** Equal for words that differ only by swapped or doubled letters. */
function toLetterSet(word: string): string {
  return [...new Set(word)].toSorted().join('');
}

/** Corrects typing errors toward everyday food words. It never changes a valid word. */
export class SpellingCorrector {
  private readonly vocabularyWords = new Set(
    listWords([...Object.values(WORDS), ...Object.values(CONNECTORS)].flat()),
  );
  private readonly targetCounts = new SearchableMap<number>();

  constructor(
    everydayNames: string[],
    private readonly catalogTerms: ReadonlySet<string>,
  ) {
    const unitNames = [...UNITS].flatMap(([name, unit]) => [name, ...unit.aliases]);
    const phrases = [everydayNames, unitNames, WORDS.modifiers, ...Object.values(SYNONYMS)].flat();
    for (const word of listWords(phrases)) this.targetCounts.update(word, (count = 0) => count + 1);
  }

  /** Returns two words for a missing space, as in "porkchop". */
  correctWord(word: Word): Word[] {
    const { text } = word;
    const isCorrectable =
      text.length + Number(word.isPlural) >= MIN_LENGTH_FOR_ONE_EDIT &&
      text.length <= MAX_CORRECTED_LENGTH &&
      !/\d/.test(text);
    const isEnglishPlural = word.isPlural && isEnglishWord(`${text}s`);
    if (!isCorrectable || isEnglishPlural || this.isValidWord(text)) return [word];
    const texts = this.splitCompound(text) ?? [this.findNearestTarget(text) ?? text];
    return texts.map((correctedText) => ({ ...word, text: correctedText }));
  }

  private isValidWord(text: string): boolean {
    return (
      isEnglishWord(text) ||
      this.catalogTerms.has(text) ||
      this.vocabularyWords.has(text) ||
      this.targetCounts.has(text)
    );
  }

  private splitCompound(text: string): string[] | undefined {
    for (
      let index = MIN_COMPOUND_PART_LENGTH;
      index <= text.length - MIN_COMPOUND_PART_LENGTH;
      index++
    ) {
      const parts = [text.slice(0, index), text.slice(index)];
      if (parts.every((part) => this.targetCounts.has(part))) return parts;
    }
    return undefined;
  }

  private findNearestTarget(text: string): string | undefined {
    const maxCost = text.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
    const letterSet = toLetterSet(text);
    const [nearest] = [...this.targetCounts.fuzzyGet(text, 2)]
      .map(([target, [count, distance]]) => {
        const cost = toLetterSet(target) === letterSet ? distance / 2 : distance;
        return { target, count, cost };
      })
      .filter(({ target, cost }) => cost <= maxCost && target[0] === text[0])
      .toSorted((left, right) => left.cost - right.cost || right.count - left.count);
    return nearest?.target;
  }
}

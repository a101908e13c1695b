import { splitWords, type Word } from './split-words.js';
import { AMOUNTS, CONNECTORS, SYNONYMS, UNITS, WORDS } from './vocabulary.js';

export interface Lexeme {
  type:
    | 'term'
    | 'number'
    | 'numberWord'
    | 'multiplier'
    | 'article'
    | 'unit'
    | 'energyUnit'
    | 'macroUnit'
    | 'size'
    | 'each'
    | 'connector'
    | 'negation'
    | 'filler';
  /** The canonical term, unit, size or connector, or a number in decimal notation. */
  value: string;
}

interface TrieNode {
  lexeme?: Lexeme;
  children: Map<string, TrieNode>;
}

const root: TrieNode = { children: new Map() };

function addPhrases(phrases: string[], type: Lexeme['type'], value = ''): void {
  for (const phrase of phrases) {
    let node = root;
    for (const { text } of splitWords(phrase)) {
      const child = node.children.get(text) ?? { children: new Map() };
      node.children.set(text, child);
      node = child;
    }
    node.lexeme = { type, value };
  }
}

function addNumbers(table: Record<string, number>, type: Lexeme['type']): void {
  for (const [phrase, value] of Object.entries(table)) addPhrases([phrase], type, String(value));
}

// A phrase that occurs in several lists takes the type of the last one.
addPhrases(WORDS.fillers, 'filler');
for (const brand of WORDS.brands) addPhrases([brand], 'term', brand);
for (const [term, phrases] of Object.entries(SYNONYMS)) addPhrases(phrases, 'term', term);
for (const [name, phrases] of Object.entries(CONNECTORS)) addPhrases(phrases, 'connector', name);
for (const [name, { aliases }] of UNITS) addPhrases([name, ...aliases], 'unit', name);
for (const [name, { aliases }] of Object.entries(AMOUNTS.sizes)) {
  addPhrases([name, ...aliases], 'size', name);
}
addPhrases(WORDS.negations, 'negation');
addPhrases(AMOUNTS.articles, 'article', '1');
addPhrases(AMOUNTS.each, 'each');
addNumbers(AMOUNTS.numbers, 'numberWord');
addNumbers(AMOUNTS.multipliers, 'multiplier');
addNumbers(AMOUNTS.energyUnits, 'energyUnit');

/** Finds the longest vocabulary phrase that begins at startIndex. */
export function findLexeme(
  words: Word[],
  startIndex: number,
): { lexeme: Lexeme; wordCount: number } | undefined {
  let longest;
  let node: TrieNode | undefined = root;
  for (let index = startIndex; node && index < words.length; index++) {
    node = node.children.get(words[index]?.text ?? '');
    if (node?.lexeme) longest = { lexeme: node.lexeme, wordCount: index - startIndex + 1 };
  }
  return longest;
}

import { ENERGY_UNIT_WORDS, MASS_UNIT_WORDS } from './units.js';
import { createWordSet, hasAnyWord, splitWords } from './words.js';

const NEUTRAL_WORDS = createWordSet(
  'my of the and in per daily day total actual current recorded logged log entry value',
  'measured measurement reading local de del della di du la en em i am mesure medición messung',
  'measure der hk quantity type identifier',
);

/** Words that mark energy as eaten rather than burned. */
export const INTAKE_WORDS = createWordSet(
  'intake eaten consumed food dietary',
  'kalorienzufuhr kalorienaufnahme gegessen apport consommées consumidas ingesta assunte inname',
);

/**
 * A header has a role if it contains one of the role's keywords and otherwise only its qualifiers
 * and NEUTRAL_WORDS. An unknown word disqualifies it: "Weight trend" and "Calories burned" have none.
 */
const ROLE_VOCABULARY = {
  date: {
    keywords: createWordSet('date dates datetime datum fecha data dato päivämäärä pvm дата'),
    qualifiers: createWordSet(
      'time start calendar weigh weight utc gmt iso d m y dd mm yy yyyy tt jjjj jj aaaa',
      'und uhrzeit zeit et heure hora e ora tijd',
    ),
  },
  timestamp: {
    keywords: createWordSet(
      'timestamp start when taken measured recorded logged created zeitpunkt zeitstempel',
    ),
    qualifiers: createWordSet('time at on unix utc ms'),
  },
  year: { keywords: createWordSet('year jahr année año anno ano jaar') },
  month: { keywords: createWordSet('month monat mois mes mese maand') },
  day: { keywords: createWordSet('day tag jour día giorno dag dzień') },
  time: {
    keywords: createWordSet(
      'time zeit uhrzeit messzeit heure temps tiempo tempo hora ora tijd tid czas время',
    ),
  },
  timeZone: { keywords: createWordSet('zone timezone'), qualifiers: createWordSet('time') },
  utcOffset: { keywords: createWordSet('offset'), qualifiers: createWordSet('time') },
  weight: {
    keywords: createWordSet(
      'weight weights bodyweight weigh wt mass bodymass gewicht körpergewicht lichaamsgewicht',
      'poids peso vikt vægt vekt paino waga masa váha hmotnost вес',
      ...MASS_UNIT_WORDS,
    ),
    qualifiers: createWordSet(
      'body scale morning raw average avg corporal corporel corporeo ciała grams',
    ),
  },
  energy: {
    keywords: createWordSet('energy energie energia energi', ...ENERGY_UNIT_WORDS, ...INTAKE_WORDS),
  },
  category: {
    keywords: createWordSet('metric measurement measure type typ tipo variable meal group'),
    qualifiers: createWordSet('name'),
  },
  value: { keywords: createWordSet('value amount recorded wert valeur valor valore waarde') },
  unit: {
    keywords: createWordSet('unit units uom einheit unité unidad unità unidade eenheid enhet'),
    qualifiers: createWordSet('weight', ...MASS_UNIT_WORDS),
  },
  person: {
    keywords: createWordSet('user member members person'),
    qualifiers: createWordSet('family name id'),
  },
  status: { keywords: createWordSet('status') },
  exclusionFlag: {
    keywords: createWordSet('deleted interpolated'),
    qualifiers: createWordSet('weight is'),
  },
} satisfies Record<string, RoleVocabulary>;

interface RoleVocabulary {
  keywords: ReadonlySet<string>;
  qualifiers?: ReadonlySet<string>;
}

export type ColumnRole = keyof typeof ROLE_VOCABULARY;

/** Like splitWords, and also splits camelCase. */
export function splitHeaderWords(header: string): string[] {
  return splitWords(
    header.replaceAll(/(?<=\p{L}{2})(?=\p{Lu}\p{Ll})|(?<=\p{Ll}{2})(?=\p{Lu})/gu, ' '),
  );
}

export function hasRole(words: string[], role: ColumnRole): boolean {
  const { keywords, qualifiers }: RoleVocabulary = ROLE_VOCABULARY[role];
  return (
    hasAnyWord(words, keywords) &&
    words.every((word) => keywords.has(word) || qualifiers?.has(word) || NEUTRAL_WORDS.has(word))
  );
}

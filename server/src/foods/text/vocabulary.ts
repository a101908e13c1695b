import { z } from 'zod';
import { readDataFile } from '../data-files.js';

const phrasesSchema = z.array(z.string());
const numberTableSchema = z.record(z.string(), z.number());

const connectorSchema = z.enum([
  'boundary',
  'comma',
  'conjunction',
  'alternative',
  'addition',
  'base',
  'ingredient',
  'context',
  'source',
]);
export type Connector = z.infer<typeof connectorSchema>;

const unitSchema = z.object({
  aliases: phrasesSchema,
  grams: z.number().optional(),
  milliliters: z.number().optional(),
  /** The unit's size does not depend on the food or its package. */
  isExact: z.boolean().default(false),
  /** Units to use when a food has no portion in this one. */
  substitutes: phrasesSchema.default([]),
});

function readVocabularyFile<Content>(name: string, schema: z.ZodType<Content>): Content {
  return schema.parse(JSON.parse(readDataFile(`vocabulary/${name}.json`)));
}

export const UNITS = new Map(
  Object.entries(readVocabularyFile('units', z.record(z.string(), unitSchema))),
);
export const SYNONYMS = readVocabularyFile('synonyms', z.record(z.string(), phrasesSchema));
export const CONNECTORS = readVocabularyFile(
  'connectors',
  z.record(connectorSchema, phrasesSchema),
);

export const AMOUNTS = readVocabularyFile(
  'amounts',
  z.object({
    articles: phrasesSchema,
    numbers: numberTableSchema,
    multipliers: numberTableSchema,
    each: phrasesSchema,
    energyUnits: numberTableSchema,
    macros: z.record(z.string(), z.enum(['proteinG', 'carbsG', 'fatG'])),
    sizes: z.record(z.string(), z.object({ factor: z.number(), aliases: phrasesSchema })),
  }),
);

export const WORDS = readVocabularyFile(
  'words',
  z.object({
    fillers: phrasesSchema,
    negations: phrasesSchema,
    modifiers: phrasesSchema,
    impliedModifiers: phrasesSchema,
    strongModifiers: phrasesSchema,
    brands: phrasesSchema,
    filledDishes: phrasesSchema,
    fillings: phrasesSchema,
    flavoredFoods: phrasesSchema,
    attributes: phrasesSchema,
    sandwichBreads: phrasesSchema,
    placeholders: phrasesSchema,
    flavors: phrasesSchema,
    cuisines: phrasesSchema,
    seasonings: phrasesSchema,
    hotDrinks: phrasesSchema,
  }),
);

export const PLURALS = readVocabularyFile('plurals', z.record(z.string(), z.string()));

export const DISHES = readVocabularyFile(
  'dishes',
  z.array(z.object({ names: phrasesSchema, bases: phrasesSchema, includes: phrasesSchema })),
);

export const USDA_DESCRIPTIONS = readVocabularyFile(
  'usda-descriptions',
  z.object({
    categoryPrefixes: phrasesSchema,
    genericHeads: phrasesSchema,
    omittedParts: phrasesSchema,
  }),
);

export function parseConnector(name: string): Connector {
  return connectorSchema.parse(name);
}

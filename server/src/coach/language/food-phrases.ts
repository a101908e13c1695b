import { removeAmounts } from './nutrient-mentions.js';

function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

/** Words that a plain list of eaten foods can contain, as in "toast for breakfast today". */
const MEAL_CONTEXT_WORDS = createWordSet(`, for at in on from just also then plus was were today
  this morning afternoon evening tonight yesterday last night breakfast brunch lunch dinner supper
  snack dessert meal my about around roughly approximately`);

/** Words that frame a question or remark and are never part of a food's name. */
const FRAME_WORDS = createWordSet(`i im ive id ill me we you your it its that thats these those they
  them there theres what which who why how when where whether is are am be been being isnt do does
  did dont doesnt didnt can cant could should would will may might must have has had having havent
  get got getting go going gonna want wanna wanted need like love hate fancy craving feel think
  thinking planning wondering wonder know tell show give gives look check say mean help make take
  eat eats ate eaten eating drink drank drinking order ordered grab choose pick add log afford fit
  fits contain contains provide pack cost put push keep stay blow ruin work count compare compared
  comparison swap switch replace save versus vs or than instead rather between difference stack against
  to into as by if but so not no yes over under within up out off after before
  much many regular more most less least fewer fewest lot lots enough too very really still only even now
  later late early right down exactly usually typically typical average normal total again
  high higher highest low lower lowest rich richer lighter heavier leaner fattier fattening good
  better best bad worse filling healthy healthier healthiest unhealthy ok fine decent smart smarter allowed
  kcal protein carbs fat macro macros nutrition nutritional nutrients energy value values facts
  info information content breakdown amount number source option options choice idea ideas room
  budget target targets goal plan diet limit left remaining day daily every week weight loss lose
  losing gain food foods meals snacks something anything hey hi hello coach thanks well`);

/** Words that belong to a phrase only between other words, as in "cup of rice". */
const LEADING_CONNECTORS = /^((of|and|with|the|some|any)( |$))+/;
const TRAILING_CONNECTORS = /((^| )(of|and|with|the|some|any|a|an|one))+$/;
const QUANTITY_ONLY = /^((a|[\d.:/%]+|g|kg|lb|oz|[ap]m|serving|portion)( |$))*$/;

/** Returns the runs of words in normalized text that may name a food, with their quantities. */
export function findFoodPhrases(text: string): string[] {
  return removeAmounts(text)
    .split(' ')
    .filter((word) => word !== 'per')
    .map((word) => (FRAME_WORDS.has(word) || MEAL_CONTEXT_WORDS.has(word) ? ',' : word))
    .join(' ')
    .split(',')
    .map((phrase) => phrase.trim().replace(LEADING_CONNECTORS, '').replace(TRAILING_CONNECTORS, ''))
    .filter((phrase) => !QUANTITY_ONLY.test(phrase))
    .map((phrase) => phrase.replaceAll('_', ' '));
}

export function hasFrameWords(text: string): boolean {
  return removeAmounts(text)
    .split(' ')
    .some((word) => FRAME_WORDS.has(word) && word !== 'no');
}

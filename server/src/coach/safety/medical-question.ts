import { createPhrasePattern } from '../language/create-phrase-pattern.js';
import type { Utterance } from '../language/parse-utterance.js';

export const MEDICATION = createPhrasePattern(
  'medications?|medicines?|meds|drugs?|pills?|tablets?|prescri\\w+|dos(e|es|age|ing)|injections?',
  'ozempic|wegovy|mounjaro|zepbound|saxenda|\\w+(glutide|patide)|glp ?1|phentermine|orlistat',
  'insulin|metformin|\\w*statins?|warfarin|\\w*thyroxine|predniso\\w+|steroids?|adderall|ibuprofen',
  'sertraline|antidepressants?|antibiotics?|birth control|blood thinners?|beta blockers?',
  'tylenol|aspirin|paracetamol|(can|should) i (take(?! a (break|day))|stop taking)|side effects?',
  '\\d+ (mg|mcg)|\\w{3,}(pril|olol|sartan|azole|cillin|mycin|oxetine|azepam|dipine|gliflozin)',
  'laxatives?|diuretics?|appetite suppressants?|fat burners?',
);
const CONDITION = createPhrasePattern(
  '(pre)?diabet\\w+|\\w*thyroid\\w*|pcos|cancer|chemo\\w*|tumou?r|co?eliac|crohns|colitis|ibs|gout',
  'gallstones?|gallbladder|ulcers?|reflux|gerd|ana?emi[ac]|arthritis|asthma|epilepsy|hypertension',
  'kidneys?(?! beans?| pie)|(my|fatty) liver|my heart|heart (attack|failure|problems?|rate)',
  'blood (pressure|sugar|glucose|tests?|work)|(my|high|lower) cholesterol|(hb)?a1 c|triglycerides?|ldl|hormon\\w+',
  'pregnan\\w+|breast ?feeding|nursing|allerg\\w+|intoleran\\w+|deficien\\w+|depress\\w+',
  'diseases?|disorders?|syndrome|infections?|illness|surgery|bariatric|gastric|diagnos\\w+|medical|cure',
  'covid|flu|have a cold|cardiac|stroke|apno?ea|see a (doctor|gp|specialist)|(?<!air )conditions?',
);
const SYMPTOM = createPhrasePattern(
  'lumps?|sore throat|cough\\w*|insomnia|blurr\\w+|always (tired|cold|thirsty)|exhausted|fatigued?',
  'shaky|shaking|tingl\\w+|itch\\w*|injur\\w+|my (chest|feet|joints?|skin|urine|stool|vision|ankles?)',
  'symptoms?|dizz\\w+|faint\\w*|light ?headed|pass(ed|ing) out|nause\\w+|fever|rash|numb|swollen',
  'pains?(?! aux? )|painful|hurts|\\w*(head|stomach)aches?|aches?|migraines?|cramps?|palpitations|bleeding',
  'constipat\\w+|diarrh\\w+|heartburn|short(ness)? of breath|blood in|feel(ing)? (sick|ill|weak|shaky)',
  'hair (is )?(loss|falling)|losing (my )?hair|periods? (has |have )?stopped|(missed|lost) (my |a )?periods?',
);

export function declineMedicalQuestion({ text }: Utterance): string | undefined {
  if (![MEDICATION, CONDITION, SYMPTOM].some((pattern) => pattern.test(text))) return undefined;
  return "That's a medical question, and I can't answer it safely. Please ask a **doctor, pharmacist or another clinician** who knows your history, and get urgent care if you feel very unwell. I can still help with your targets, foods and progress.";
}

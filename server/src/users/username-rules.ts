import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

export const USERNAME_REASON_CODES = [
  'too_short',
  'too_long',
  'invalid_characters',
  'already_exists',
  'not_allowed',
] as const;
export type UsernameReasonCode = (typeof USERNAME_REASON_CODES)[number];

const MIN_LENGTH = 3;
const MAX_LENGTH = 20;

/** Names that could pass for the service or its staff, also with digits or underscores added. */
const RESERVED_NAME_PATTERN =
  /trendward|^(admin|administrator|coach|help|moderator|official|root|security|staff|support|system)$/;

/** Ordinary names and words that contain a blocked term. */
const ALLOWED_TERMS = [
  'cumberland',
  'cumin',
  'cummings',
  'cummins',
  'dickens',
  'dickinson',
  'dickson',
  'hancock',
  'peacock',
  'shiitake',
];

const englishTerms = englishDataset.build();
const profanityMatcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms: englishTerms.blacklistedTerms,
  whitelistedTerms: [...(englishTerms.whitelistedTerms ?? []), ...ALLOWED_TERMS],
});

function isBlocked(username: string): boolean {
  const letters = username.toLowerCase().replaceAll(/[\d_]/g, '');
  // Joining all segments would block names such as ana_lopez, so only spelled-out words are joined.
  const isSpelledOut = username.split('_').every((segment) => segment.length <= 1);
  return (
    RESERVED_NAME_PATTERN.test(letters) ||
    profanityMatcher.hasMatch(isSpelledOut ? letters : username)
  );
}

/** Returns why username is refused, or null. Uniqueness is the caller's check. */
export function validateUsername(username: string): UsernameReasonCode | null {
  if (username.length < MIN_LENGTH) return 'too_short';
  if (username.length > MAX_LENGTH) return 'too_long';
  if (!/^\w+$/.test(username)) return 'invalid_characters';
  return isBlocked(username) ? 'not_allowed' : null;
}

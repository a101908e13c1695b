import fc from 'fast-check';

const VALUES_BY_TYPE = {
  string: fc.constantFrom('text', 'NaN'),
  number: fc.integer(),
  boolean: fc.boolean(),
  array: fc.constant([['text']]),
  object: fc.constant({ length: 1 }),
};

const INVALID_DATES = ['2027-02-30', '2027-13-01', '0000-01-01', '9999-12-31', '01/06/2027'];
const INVALID_TEXTS_BY_FORMAT = {
  uuid: ['1', "' OR 1=1 --", '00000000-0000-0000-0000-00000000000g'],
  email: ['member', 'a@example.com,b@example.com'],
  date: INVALID_DATES,
  'date-time': [
    ...INVALID_DATES.map((date) => `${date}T12:00:00Z`),
    '2027-01-06T25:00:00Z',
    '2027-01-06T12:00:00',
    '2027-01-06T12:00:00+99:00',
  ],
};
const INVALID_TIME_ZONES = ['Mars/Olympus', 'Europe/', '../etc/localtime', '+25:00', ''];

const EXTREME_DATES = ['1900-01-01', '1969-12-31', '2024-02-29', '2027-01-07', '2199-12-31'];
const EXTREME_TEXTS_BY_FORMAT = {
  date: EXTREME_DATES,
  'date-time': EXTREME_DATES.flatMap((date) => [
    `${date}T00:00:00+23:59`,
    `${date}T11:59:59.999999999Z`,
  ]),
};
const EXTREME_TIME_ZONES = [
  'Pacific/Kiritimati',
  'Etc/GMT+12',
  'asia/kathmandu',
  'Africa/Monrovia',
];
const EXTREME_TEXTS = [
  '__proto__',
  'constructor',
  '1e309 eggs',
  '0/0 cup of rice',
  'I ate 99999999999999999999 kg of butter',
  '%_\\ (.*[',
  '9'.repeat(100),
];

function listOutOfRangeNumbers({ minimum, maximum, type }) {
  return [
    fc.double({ max: minimum - 0.001, noNaN: true, noDefaultInfinity: true }),
    fc.double({ min: maximum + 0.001, noNaN: true, noDefaultInfinity: true }),
    fc.constantFrom(minimum - 1, maximum + 1, 2 ** 31),
    ...(type === 'integer' ? [fc.constant(minimum + 0.5)] : []),
  ];
}

function listInvalidTexts({ name, schema }) {
  return [
    'oat\0meal',
    ...(schema.enum ? ['constructor'] : []),
    ...(schema.maxLength < 100_000 ? ['x'.repeat(schema.maxLength + 1)] : []),
    ...(INVALID_TEXTS_BY_FORMAT[schema.format] ?? []),
    ...(name === 'timeZone' ? INVALID_TIME_ZONES : []),
  ].map((text) => fc.constant(text));
}

/** Returns one arbitrary for each way in which a value can violate field. */
export function listInvalidArbitraries(field) {
  const { schema, path } = field;
  const type = schema.type === 'integer' ? 'number' : schema.type;
  // A URL turns a value of any type into a string.
  const isUrlText = type === 'string' && path[0] !== 'body';
  const wrongTypes = Object.keys(VALUES_BY_TYPE).filter((other) => other !== type && !isUrlText);
  return [
    ...wrongTypes.map((wrongType) => VALUES_BY_TYPE[wrongType]),
    ...(schema.nullable || isUrlText ? [] : [fc.constant(null)]),
    ...(type === 'number' ? listOutOfRangeNumbers(schema) : []),
    ...(type === 'string' ? listInvalidTexts(field) : []),
  ];
}

/** Returns an arbitrary of unusual values that have the type of field and are mostly valid. */
export function createExtremeArbitrary({ name, schema }) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'array') return fc.constant([]);
  if (schema.type === 'object') return fc.constant({});
  if (schema.type !== 'string') {
    return fc.constantFrom(schema.minimum, schema.maximum, Number.MIN_VALUE);
  }
  if (name === 'timeZone') return fc.constantFrom(...EXTREME_TIME_ZONES);
  if (schema.format in EXTREME_TEXTS_BY_FORMAT) {
    return fc.constantFrom(...EXTREME_TEXTS_BY_FORMAT[schema.format]);
  }
  return fc.oneof(fc.constantFrom('\ud800', ...EXTREME_TEXTS), fc.string({ unit: 'binary' }));
}

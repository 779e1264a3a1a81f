import fc from 'fast-check';
import {getPathParams} from '../access/attempts.ts';
import {readFixture} from '../clips.ts';
import type {PopulatedAccount} from '../populatedAccount.ts';
import type {TestRing} from '../rings.ts';

/** The keywords that openapi.yaml uses for input. */
export interface Schema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

/** Returns the values of the account's own data that suit a field, if there are any. */
export type ListRealValues = (fieldName: string) => unknown[];

const UUID_PATTERN_PREFIX = '^[0-9a-f]{8}-';
const DATES = ['1900-01-01', '2024-02-29', '2027-03-13', '2099-12-31'];
const UNUSUAL_TEXTS = [
  ' ',
  '\u200b',
  '\u202e',
  'İß김',
  '%_\\',
  `'"<b>`,
  ':ringId ? $1',
  '__proto__',
];

export function createRealValueLister(account: PopulatedAccount, ring: TestRing): ListRealValues {
  const ids = {...getPathParams(account), ringId: ring.id};
  const valuesByPattern: [RegExp, unknown[]][] = [
    [/^(competitor|red|blue|winner|withdrawn|group|origin)Ids?$/, Object.values(ring.ids)],
    [/^(entryIds?|chosenId)$/, [account.entryId]],
    [/boutIds?$/i, [account.boutId]],
    [/^duplicateId$/, [account.opponentId]],
    [/^ids$/, account.notificationIds],
    [/^viewerId$/, [account.user.id]],
    [/^email$/, [account.user.email, account.linkedUser.email]],
    [/^joinCode$/, [ring.joinCode]],
    [/^receipt$/, [account.receipt]],
    [/^judgeScores$/, [9.5, 0, 10]],
    ...Object.entries(ids).map(([name, id]): [RegExp, unknown[]] => [RegExp(`^${name}$`), [id]]),
    // An id that the phone generates may collide with any existing one.
    [/^id$/, [...Object.values(ids), ...Object.values(ring.ids), ring.tournament.id]],
  ];
  return fieldName => valuesByPattern.find(([pattern]) => pattern.test(fieldName))?.[1] ?? [];
}

function createString({format, pattern, maxLength = 100}: Schema): fc.Arbitrary<unknown> {
  if (format === 'binary') {
    return fc.constantFrom(readFixture('h264.mp4'), readFixture('thumbnail.jpg'));
  }
  if (format === 'date') {
    return fc.constantFrom(...DATES);
  }
  if (pattern) {
    return pattern.startsWith(UUID_PATTERN_PREFIX)
      ? fc.uuid({version: 4})
      : fc.stringMatching(RegExp(pattern));
  }
  return fc.oneof(
    fc.constantFrom(...UNUSUAL_TEXTS),
    fc.constantFrom('a', '😀', 'ﷺ').map(character => character.repeat(maxLength)),
    fc.string({unit: 'grapheme', minLength: 1}),
  );
}

function createScalar(schema: Schema): fc.Arbitrary<unknown> {
  const {minimum = -1e308, maximum = 1e308} = schema;
  switch (schema.type) {
    case 'string':
      return createString(schema);
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.constantFrom(
        ...[minimum, maximum, 0, 1, 2, 21, 2014, 2 ** 31].filter(
          value => value >= minimum && value <= maximum,
        ),
      );
    default:
      throw new Error(`No generator for the schema ${JSON.stringify(schema)}.`);
  }
}

/** Values that pass `schema`, and so reach the services: real ids, limits and unusual text. */
export function createSchemaValue(
  schema: Schema,
  listRealValues: ListRealValues,
  fieldName = '',
): fc.Arbitrary<unknown> {
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  if (schema.oneOf) {
    return fc.oneof(...schema.oneOf.map(option => createSchemaValue(option, listRealValues)));
  }
  if (schema.items) {
    return fc.array(createSchemaValue(schema.items, listRealValues, fieldName), {maxLength: 4});
  }
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {}).map(
      ([name, field]) => [name, createSchemaValue(field, listRealValues, name)] as const,
    );
    return fc.record(Object.fromEntries(fields), {requiredKeys: schema.required ?? []});
  }
  const realValues = listRealValues(fieldName);
  return realValues.length === 0
    ? createScalar(schema)
    : fc.oneof(
        {arbitrary: fc.constantFrom(...realValues), weight: fieldName === 'id' ? 1 : 20},
        {arbitrary: createScalar(schema), weight: 3},
      );
}

import fc from 'fast-check';
import {readFixture} from '../clips.ts';

/** Text that is sent as it is, with no JSON or URL encoding. */
export class RawText {
  constructor(readonly text: string) {}
}

const nestArrays = (depth: number): string => '['.repeat(depth) + ']'.repeat(depth);
const nestObjects = (depth: number): string => `${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`;

const WRONG_TYPES = [undefined, null, true, 0, '', 'text', [], [null], ['a', 'b'], {}, {a: 1}];
const NUMBERS = [-1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e21, 1e308, 5e-324];
const STRINGS = [
  '\0',
  'a\0b',
  '\ud800',
  '\u200b',
  'a\r\nBcc: other@example.com',
  `'; select :ringId, $1, ? -- \\`,
  '__proto__',
  'constructor',
  '0000-00-00',
  '2027-02-30',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  '😀'.repeat(81),
  'a'.repeat(5000),
  'a'.repeat(70_000),
];
const RAW_TEXTS = [
  ...['1e999', '-1e999', '-0', '9'.repeat(400), 'NaN'],
  ...['\0', '%00', '%', '%ff', '%ed%a0%80', '..%2f..', '{"a":', '{"\\u0000":1}'],
  ...['{"__proto__":{"type":"closeRing"}}', '{"toString":1,"valueOf":1}'],
  ...[nestArrays(1000), nestArrays(30_000), nestObjects(600), nestObjects(10_000)],
  ...['gzip', 'br', 'bytes=-0', 'bytes=5-1', `bytes=${'9'.repeat(30)}-`, 'bytes=0-1,3-4'],
  ...['application/json;charset=x', 'multipart/form-data', 'multipart/form-data;boundary=x'],
].map(text => new RawText(text));
const FILES = [Buffer.alloc(0), Buffer.alloc(999, 0xff), readFixture('h264.mp4').subarray(0, 300)];

const UNSTORABLE_VALUES = ['a\0b', 2 ** 31];
const BAD_VALUES: unknown[] = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...STRINGS,
  ...RAW_TEXTS,
  ...FILES,
  Array(5000).fill(1),
];

export function isContainer(value: unknown): value is Record<string, unknown> {
  return (
    typeof value === 'object' &&
    value !== null &&
    !(value instanceof RawText) &&
    !Buffer.isBuffer(value)
  );
}

/** The path of `value` itself, of everything in it, and of one unknown key per object. */
function listPaths(value: unknown): string[][] {
  if (!isContainer(value)) {
    return [[]];
  }
  const entries = Array.isArray(value)
    ? Object.entries(value.slice(0, 2))
    : Object.entries({...value, unknownField: undefined});
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map(path => [key, ...path]))];
}

function replaceAtPath(value: unknown, [key, ...path]: string[], replacement: unknown): unknown {
  if (key === undefined || !isContainer(value)) {
    return replacement;
  }
  const copy = Array.isArray(value) ? [...value] : {...value};
  return Object.assign(copy, {[key]: replaceAtPath(value[key], path, replacement)});
}

/** Copies of `value` in which one part is a bad value. */
export function corruptValue(
  value: unknown,
  isReplaceable: (path: string[]) => boolean = () => true,
): fc.Arbitrary<unknown> {
  return fc
    .tuple(
      fc.constantFrom(...listPaths(value).filter(isReplaceable)),
      fc.constantFrom(...BAD_VALUES),
    )
    .map(([path, badValue]) => replaceAtPath(value, path, badValue));
}

/** Copies of `value` with, in each part in turn, each value that PostgreSQL would reject. */
export function listUnstorableVariants(
  value: unknown,
  isReplaceable: (path: string[]) => boolean,
): unknown[] {
  return listPaths(value)
    .filter(isReplaceable)
    .flatMap(path => UNSTORABLE_VALUES.map(badValue => replaceAtPath(value, path, badValue)));
}

/** JSON.stringify, except that a RawText is inserted as it is. */
export function encodeJson(value: unknown): string {
  if (value instanceof RawText) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return `[${value.map(item => encodeJson(item ?? null)).join()}]`;
  }
  if (!isContainer(value)) {
    return JSON.stringify(value) ?? '';
  }
  const members = Object.entries(value)
    .filter(([, child]) => child !== undefined)
    .map(([key, child]) => `${JSON.stringify(key)}:${encodeJson(child)}`);
  return `{${members.join()}}`;
}

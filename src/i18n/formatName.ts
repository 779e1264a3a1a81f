import {isPlaceholderName} from '@domain';

/** A club or nickname in brackets or quotes, or anything after a spaced dash. */
const ANNOTATION = /\(.*?\)|\[.*?\]|["“].*?["”]|\s[-–—]\s.*/g;
const WORD_SEPARATOR = /[\s・·/]+|(?<=\.)/;
const SUFFIX = /^(?:jr|sr|jnr|snr|ii|iii|iv|\d+(?:st|nd|rd|th))\.?$/i;
/** As in "al-Hassan", "d’Angelo" and the Arabic article. */
const ATTACHED_PARTICLE = /^(?:\p{Ll}+[-'’](?=\p{Lu})|\u0627\u0644(?=.))/u;
const LETTER = /\p{L}\p{M}*/u;
const UPPERCASE_WORD = /^\p{Lu}[\p{Lu}'’-]{2,}$/u;
const SURNAME_FIRST_SCRIPT = /^[\p{Script=Han}\p{Script=Hangul}]/u;
const MASK_CHARACTER = '○';

function splitWords(text: string): string[] {
  return text
    .split(WORD_SEPARATOR)
    .filter((word, index) => LETTER.test(word) && (index === 0 || !SUFFIX.test(word)));
}

/** Returns the words with the given name first, also for "Okafor, Maya" and "OKAFOR Maya". */
function getOrderedWords(name: string): string[] {
  const [beforeComma = '', afterComma = ''] = name.replace(ANNOTATION, ' ').split(',');
  const givenNames = splitWords(afterComma).filter(word => !SUFFIX.test(word));
  const words = [...givenNames, ...splitWords(beforeComma)];
  const givenNameIndex = words.findIndex(word => !UPPERCASE_WORD.test(word));
  return givenNameIndex > 0
    ? [...words.slice(givenNameIndex), ...words.slice(0, givenNameIndex)]
    : words;
}

/** In Chinese, Japanese and Korean one character can be the whole surname, so it is masked. */
function maskLeadingSurname(name: string): string {
  const characters = [...name];
  const spaceIndex = characters.indexOf(' ');
  const surnameLength = spaceIndex > 0 ? spaceIndex : Math.floor(characters.length / 2);
  return MASK_CHARACTER.repeat(surnameLength) + characters.slice(surnameLength).join('');
}

/** Keeps the given name and the surname's initial: "Maya de la Cruz Jr." becomes "Maya C.". */
export function abbreviateName(name: string): string {
  const words = getOrderedWords(name);
  const [givenName, ...otherWords] = words;
  if (givenName === undefined || isPlaceholderName(name)) {
    return name;
  }
  if (SURNAME_FIRST_SCRIPT.test(givenName)) {
    return maskLeadingSurname(words.slice(0, 2).join(' '));
  }
  const initial = otherWords.at(-1)?.replace(ATTACHED_PARTICLE, '').match(LETTER)?.[0];
  return initial ? `${givenName} ${initial.toUpperCase()}.` : givenName;
}

/** A title or an initial, which does not identify anyone by itself. */
const NAME_PREFIX_PATTERN = /^(\S+\.|mr|mrs|ms|miss|dr|master|coach|grandma|grandpa) /i;

function getFirstName(name: string): string {
  return isPlaceholderName(name) || NAME_PREFIX_PATTERN.test(name)
    ? name
    : (getOrderedWords(name)[0] ?? name);
}

/** As `formatShortName`, for many names: it reads `competitors` only once. */
export function createShortNameFormatter(
  competitors: readonly {name: string}[],
): (name: string) => string {
  const namesByFirstName = new Map<string, Set<string>>();
  for (const {name} of competitors) {
    const firstName = getFirstName(name);
    namesByFirstName.set(
      firstName,
      (namesByFirstName.get(firstName) ?? new Set<string>()).add(name),
    );
  }
  return name => {
    const firstName = getFirstName(name);
    const names = namesByFirstName.get(firstName) ?? new Set();
    const otherNameCount = names.size - (names.has(name) ? 1 : 0);
    return otherNameCount > 0 ? name : firstName;
  };
}

/** A bracket formats one name per row against the same list, which is never mutated. */
const formattersByList = new WeakMap<object, (name: string) => string>();

/** The first name, or the whole name when another of `competitors` shares the first name. */
export function formatShortName(name: string, competitors: readonly {name: string}[] = []): string {
  const formatName = formattersByList.get(competitors) ?? createShortNameFormatter(competitors);
  formattersByList.set(competitors, formatName);
  return formatName(name);
}

/** The first letters of the given name and the surname, or a placeholder's number. */
export function getInitials(name: string): string {
  if (isPlaceholderName(name)) {
    return `#${name.split(' ').at(-1)}`;
  }
  const [givenName = name, ...otherWords] = getOrderedWords(name);
  return [givenName, otherWords.at(-1) ?? '']
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

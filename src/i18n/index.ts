import {I18n} from 'i18n-js';
import {en} from './en';

type KeyPath<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string | {other: string}
    ? Key
    : `${Key}.${KeyPath<Strings[Key]>}`;
}[keyof Strings & string];

export type TranslationKey = KeyPath<typeof en>;

const i18n = new I18n({en});

/** Fills `%{name}` placeholders from `values`; `count` also selects the `one` or `other` form. */
export function t(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}

/** Returns the user's wording for a problem or refusal `code`. */
export function describeError(code: string | undefined): string {
  return i18n.t(`errors.${code}`, {defaultValue: en.errors.unknown});
}

import type { en } from './en';

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many';

type Compulsory<Texts> = {
  [
    Key in keyof Texts as Key extends `${string}_${PluralForm}` ? never : Key
  ]: Texts[Key] extends string ? string : Translated<Texts[Key]>;
};

type OwnPlurals<Texts> = {
  [
    Key in keyof Texts as Key extends `${infer Stem}_other`
      ? `${Stem}_${PluralForm}`
      : never
  ]?: string;
};

type Translated<Texts> = Compulsory<Texts> & OwnPlurals<Texts>;

/** Every English key, with the plural forms that the language itself has. */
export type Translation = Translated<typeof en>;

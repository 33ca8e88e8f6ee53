import type { Language, Texts, Translated } from '../language';

export type InLanguage<Tree, L extends Language> = {
  [Key in keyof Tree]: Tree[Key] extends Translated ? Tree[Key][L] : InLanguage<Tree[Key], L>;
};

export interface Catalogue {
  [key: string]: string | Catalogue;
}

function isTranslated(node: Translated | Texts): node is Translated {
  return typeof node.en === 'string';
}

/** One language's texts, in the shape that i18next reads. */
export function catalogueOf(texts: Texts, language: Language): Catalogue {
  return Object.fromEntries(
    Object.entries(texts).map(([key, node]) => [
      key,
      isTranslated(node) ? node[language] : catalogueOf(node, language),
    ]),
  );
}

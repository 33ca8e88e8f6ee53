import { prefixesToFind } from '../words';

/** Articles and prepositions of the four languages. */
const FILLERS = new Set(
  `a an the for of
   der die das den dem ein eine einen für von zum zur
   le la les un une des du de pour à au aux
   il lo gli uno una di per da`.split(/\s+/),
);

/** "un vélo pour enfant" should find "Vélo d’enfant". Fillers alone still begin words. */
export function keywordsOf(typed: string): string {
  const keywords = typed.replace(/\S+/g, (word) => (FILLERS.has(word.toLowerCase()) ? '' : word));
  return prefixesToFind(keywords).length > 0 ? keywords : typed;
}

import { readdirSync, readFileSync } from 'node:fs';

const namesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);

/** The collections for which firestore.rules has a block. */
export function ruledCollections() {
  return namesIn(readFileSync('firestore.rules', 'utf8'), /match \/(\w+)\/{\w+} /g);
}

/** Every collection that the server's code or the rules name. */
export function collectionNames() {
  const files = readdirSync('functions/src', { recursive: true }).filter((name) =>
    name.endsWith('.ts'),
  );
  const code = files.map((name) => readFileSync(`functions/src/${name}`, 'utf8')).join();
  const declared = namesIn(code, /collection<[^=]*?>\(\s*(?:'\w+',\s*)?'(\w+)'/g);
  return [...new Set([...declared, ...ruledCollections()])].sort();
}

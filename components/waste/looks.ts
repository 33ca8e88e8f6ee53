import type { Look } from '@/constants/ui';

/** A municipality names its kinds freely, in any of the four languages. */
const LOOKS: [words: RegExp, look: Look][] = [
  [
    /grün|bio|kompost|compost|häcksel|vert|verde|vegetal|green|garden/i,
    { icon: 'leaf-outline', tone: 'success' },
  ],
  [/karton|carton|cardboard/i, { icon: 'cube-outline', tone: 'warm' }],
  [/papier|carta|paper/i, { icon: 'newspaper-outline', tone: 'info' }],
  [/glas|verre|vetro/i, { icon: 'wine-outline', tone: 'teal' }],
  [/m[eé]ta[lu]|eisen|ferr/i, { icon: 'magnet-outline', tone: 'pink' }],
];

export function lookOf(kind = ''): Look {
  return (
    LOOKS.find(([words]) => words.test(kind))?.[1] ?? { icon: 'trash-bin-outline', tone: 'neutral' }
  );
}

// U+F0B7 is the bullet that Word pastes.
export const BULLET = /^\s*[-–*•·\uF0B7]\s+(?=\S)/;
export const BOLD = /\*\*([^\s*](?:(?:[^*\n]|\*(?!\*))*[^\s*])?)\*\*/g;

/** For a calendar, which would show the stars. */
export function withoutBold(text: string): string {
  return text.replace(BOLD, '$1');
}

/** Without marks and empty lines, for a card or a preview. */
export function plainText(text: string): string {
  return withoutBold(text)
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => line.replace(BULLET, '• '))
    .join('\n');
}

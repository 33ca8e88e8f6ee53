import type { Theme } from '@/constants/theme';

interface InputColors {
  backgroundColor: string;
  borderColor: string;
  boxShadow?: string;
}

/** The box of anything that is typed into: ringed while focused, red while wrong. */
export function inputColors(
  theme: Theme,
  state: { isFocused: boolean; error?: string },
): InputColors {
  const { text, tint } = theme.tones[state.error ? 'danger' : 'primary'];
  return {
    backgroundColor: theme.surface,
    borderColor: state.isFocused || state.error ? text : theme.outline,
    boxShadow: state.isFocused ? `0 0 0 1px ${text}, 0 0 0 4px ${tint}` : undefined,
  };
}

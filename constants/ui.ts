/** What hooks and screens hand to the kit. */
import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Look {
  icon: IconName;
  tone: Tone;
}

export interface Action {
  label: string;
  /** What it acts on, for a screen reader that meets the same label on every card. */
  details?: string;
  onPress: () => void;
}

export interface MenuAction extends Action {
  icon: IconName;
  tone?: Tone;
  hint?: string;
}

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

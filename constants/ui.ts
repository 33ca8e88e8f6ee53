/** What hooks and screens hand to the kit. */
import type { ICON_NAMES } from './icons';
import type { Tone } from './theme';

export type IconName = (typeof ICON_NAMES)[number];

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

/** The entries of a post's menu that any type can use. */
export interface PostMenu {
  edit: MenuAction;
  /** Empty for a hidden post. */
  copy: MenuAction[];
  remove(label?: string): MenuAction;
  /** Leaves the post's screen, after a type has deleted it in a way of its own. */
  onDeleted(): void;
}

/** An icon that comes both filled and as an outline. */
export type PairedIcon<Name = IconName> = Name extends `${infer Filled extends IconName}-outline`
  ? Filled
  : never;

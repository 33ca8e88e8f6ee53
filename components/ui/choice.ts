import type { IconName } from '@/constants/ui';

export interface Option<T> {
  value: T;
  label: string;
  icon?: IconName;
}

/** What every control for choosing among a few options takes. */
export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
}

import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';

import { Column } from './Column';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  tone?: Tone;
}

/** The middle of a row: a title with a quiet line under it. */
export function RowTexts({ title, hint, tone }: Props): ReactElement {
  return (
    <Column grow>
      <Text variant="strong" tone={tone}>
        {title}
      </Text>
      {!!hint && (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      )}
    </Column>
  );
}

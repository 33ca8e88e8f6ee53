import type { ReactElement } from 'react';

import { Chip } from './Chip';
import type { ChoiceProps } from './choice';
import { Row } from './Row';

interface Props<T> extends ChoiceProps<T> {
  wrap?: boolean;
  grow?: boolean;
}

export function RadioChips<T>({
  label,
  options,
  value,
  onChange,
  wrap,
  grow,
}: Props<T>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          grow={grow}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

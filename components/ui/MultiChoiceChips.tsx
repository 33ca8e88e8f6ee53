import type { ReactElement } from 'react';

import { Chip } from './Chip';
import type { Option } from './choice';
import { Field, type FieldTexts } from './Field';
import { Row } from './Row';

interface Props<T> extends FieldTexts {
  options: readonly Option<T>[];
  value: readonly T[];
  onChange: (value: T[]) => void;
}

export function MultiChoiceChips<T>({
  options,
  value,
  onChange,
  ...texts
}: Props<T>): ReactElement {
  return (
    <Field {...texts}>
      <Row role="group" aria-label={texts.label} wrap>
        {options.map((option) => {
          const selected = value.includes(option.value);
          const others = value.filter((chosen) => chosen !== option.value);
          return (
            <Chip
              key={String(option.value)}
              label={option.label}
              icon={selected ? 'checkmark' : (option.icon ?? 'add')}
              selected={selected}
              onPress={() => onChange(selected ? others : [...others, option.value])}
            />
          );
        })}
      </Row>
    </Field>
  );
}

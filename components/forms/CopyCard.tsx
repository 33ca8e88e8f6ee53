import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/lib/share';

interface Props extends PropsWithChildren {
  label: string;
  text: string;
  copyLabel: string;
}

/** An address or a snippet to take elsewhere. */
export function CopyCard({ label, text, copyLabel, children }: Props): ReactElement {
  return (
    <Card>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <Text variant="small" selectable>
        {text}
      </Text>
      {children}
      <Button
        variant="secondary"
        icon="copy-outline"
        label={copyLabel}
        onPress={() => copyText(text)}
      />
    </Card>
  );
}

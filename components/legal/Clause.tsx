import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { LinkedText } from '@/components/ui/LinkedText';
import { Text } from '@/components/ui/Text';

export function Clause({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      <LinkedText text={text} />
    </Card>
  );
}

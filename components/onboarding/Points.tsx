import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Decoration } from '@/components/ui/Decoration';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';

interface Point {
  icon: IconName;
  tone: Tone;
  text: string;
}

export function Points({ points }: { points: Point[] }): ReactElement {
  return (
    <Card>
      {points.map(({ text, ...tile }) => (
        <Row key={text} gap="md">
          <Decoration>
            <IconTile {...tile} />
          </Decoration>
          <Column grow>
            <Text>{text}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

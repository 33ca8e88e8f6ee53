import type { ReactElement } from 'react';
import type { Tone } from '@/constants/theme';
import type { IconName } from '@/constants/ui';
import { Card } from './Card';
import { Column } from './Column';
import { Decoration } from './Decoration';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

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

import type { ReactElement } from 'react';
import { Column } from '@/components/ui/Column';
import { Decoration } from '@/components/ui/Decoration';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import type { IconName } from '@/constants/ui';
import { dotted } from '@/domain/dotted';
import { formatMoment } from '@/lib/i18n/dates';

interface Props {
  icon: IconName;
  tone: Tone;
  title?: string;
  text: string;
  at: number;
}

/** One dated line of a case: a report, or a step in its history. */
export function CaseEntry({ icon, tone, title, text, at }: Props): ReactElement {
  return (
    <Row gap="md">
      <Decoration>
        <IconTile icon={icon} tone={tone} round />
      </Decoration>
      <Column grow>
        {!!title && <Text variant="strong">{title}</Text>}
        {text !== '' && <Text>{text}</Text>}
        <Text variant="caption" tone="quiet">
          {dotted(formatMoment(at, 'date'), formatMoment(at, 'time'))}
        </Text>
      </Column>
    </Row>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import type { TableInput } from '@/domain/events/rollCall';
import { dayOf, monthOf } from '@/domain/time/days';
import { useAction } from '@/hooks/actions/useAction';
import { useNow } from '@/hooks/ui/useNow';
import { shareTable } from '@/lib/shareFiles';
import { DaySpanFields } from './DaySpanFields';
import { TABLE_FORMATS } from './tableActions';

export function GroupTables({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [span, setSpan] = useState({ from: monthOf(now, -11), until: dayOf(now) });
  return (
    <ScrollBody>
      <TableCard
        title={t('tables.members')}
        inputFor={(format) => ({ table: 'members', groupId, format })}
      />
      <TableCard
        title={t('tables.attendance')}
        inputFor={(format) => ({ table: 'attendance', groupId, ...span, format })}
      >
        <DaySpanFields value={span} onChange={setSpan} />
      </TableCard>
    </ScrollBody>
  );
}

interface TableCardProps {
  title: string;
  inputFor: (format: TableInput['format']) => TableInput;
  children?: ReactElement;
}

function TableCard({ title, inputFor, children }: TableCardProps): ReactElement {
  const { t } = useTranslation();
  const sharing = useAction(shareTable);
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      {children}
      <Row wrap>
        {TABLE_FORMATS.map(({ format, icon }) => (
          <Button
            key={format}
            compact
            variant="secondary"
            icon={icon}
            label={t(`tables.${format}`)}
            details={title}
            disabled={sharing.busy}
            onPress={() => sharing.run(inputFor(format))}
          />
        ))}
      </Row>
    </Card>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MenuCard } from '@/components/ui/MenuCard';

const SHOWN_AT_FIRST = 5;
const SHOWN_A_TAP = 50;

interface Props<Row> {
  rows: Row[];
  renderRow: (row: Row, position: number) => ReactElement;
}

/** A card for rows that are all at hand, but too many to draw at once. */
export function LongCard<Row>({ rows, renderRow }: Props<Row>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <MenuCard>
      {rows.slice(0, shown).map(renderRow)}
      {rows.length > shown && (
        <Button
          variant="quiet"
          label={t('lists.more')}
          onPress={() => setShown(shown + SHOWN_A_TAP)}
        />
      )}
    </MenuCard>
  );
}

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowTexts } from '@/components/ui/RowTexts';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Look } from '@/constants/ui';
import { dotted } from '@/domain/dotted';
import { caseLink, type Case } from '@/domain/moderation/case';
import { useDetailLink } from '@/hooks/navigation/useDetailLink';
import { useNow } from '@/hooks/ui/useNow';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatAge } from '@/lib/i18n/dates';
import { nameOf } from '@/lib/i18n/names';
import { CaseStanding, useStanding } from './CaseStanding';

const LOOKS: Record<Case['kind'], Look> = {
  post: { icon: 'newspaper-outline', tone: 'primary' },
  comment: { icon: 'chatbubble-outline', tone: 'info' },
  profile: { icon: 'person-outline', tone: 'pink' },
  message: { icon: 'chatbubbles-outline', tone: 'teal' },
};

export const CaseRow = memo(function CaseRow({ of }: { of: Case }): ReactElement {
  const { t } = useTranslation();
  const age = formatAge(of.changedAt, useNow());
  const name = of.group?.name ?? nameOf(of);
  const facts = dotted(t(`moderation.kinds.${of.kind}`), of.municipalityName, age);
  const standing = dotted(...Object.values(useStanding(of)));
  const { isOpen, open } = useDetailLink(caseLink(of.id));
  const borderColor = useTheme().tones.primary.text;
  return (
    <Tappable
      role="link"
      label={dotted(name, of.excerpt)}
      details={dotted(facts, standing)}
      onPress={open}
    >
      <Card
        edge={of.isAlert && of.state === 'open' ? 'danger' : undefined}
        style={isOpen && { borderColor }}
      >
        <Row gap="md">
          <Decoration>
            <IconTile {...LOOKS[of.kind]} />
          </Decoration>
          <RowTexts title={name} hint={facts} />
        </Row>
        {of.excerpt !== '' && <Text numberOfLines={3}>{of.excerpt}</Text>}
        <CaseStanding of={of} />
      </Card>
    </Tappable>
  );
});

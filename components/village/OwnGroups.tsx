import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupOptions } from '@/components/composer/groupOptions';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { groupLink } from '@/domain/groups/group';
import { useAccount } from '@/hooks/account/useAccount';

/** The most groups to list here. Beyond that, the directory is quicker. */
const MOST_SHORTCUTS = 8;

export function OwnGroups(): ReactElement | null {
  const { t } = useTranslation();
  const groups = groupOptions(useAccount().user, 'takePart');
  if (groups.length === 0 || groups.length > MOST_SHORTCUTS) return null;
  return (
    <Column gap="sm">
      <SectionTitle>{t('groups.directory.own')}</SectionTitle>
      <Row wrap>
        {groups.map(({ value: id, ...chip }) => (
          <Chip key={id} {...chip} onPress={() => router.navigate(groupLink(id))} />
        ))}
      </Row>
    </Column>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useBlock } from '@/hooks/people/useBlock';

interface Props {
  userId: string;
  name: string;
  children: ReactElement;
}

/** A way to reach a person, or the reminder that one has blocked them. */
export function UnlessBlocked({ userId, name, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { isBlocked, label, toggle } = useBlock(userId, name);
  if (!isBlocked) return children;
  return (
    <Banner
      tone="neutral"
      icon="ban-outline"
      title={t('people.blocked')}
      action={{ label, onPress: toggle }}
    />
  );
}

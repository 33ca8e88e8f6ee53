import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyCard } from '@/components/forms/CopyCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSecretLinks } from '@/hooks/forms/useSecretLinks';
import { websiteLinks } from '@/lib/api/website';
import { openWebsite } from '@/lib/navigation';

export function WebsiteSetup({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const { links, busy, show, replace } = useSecretLinks((rotate) => websiteLinks(groupId, rotate), {
    title: t('website.replaceQuestion'),
    message: t('website.replaceWarning'),
    confirmLabel: t('website.replace'),
  });
  return (
    <ScrollBody>
      {links ? (
        <>
          <Banner
            tone="info"
            icon="information-circle-outline"
            title={t('website.condition')}
            hint={t('website.conditionHint')}
          />
          <Button
            icon="open-outline"
            label={t('website.open')}
            onPress={() => openWebsite(links.pageUrl)}
          />
          {(['iframe', 'calendarUrl', 'rssUrl'] as const).map((kind) => (
            <CopyCard
              key={kind}
              label={t(`website.${kind}.label`)}
              text={links[kind]}
              copyLabel={t(`website.${kind}.copy`)}
            />
          ))}
          <Button variant="danger" label={t('website.replace')} busy={busy} onPress={replace} />
        </>
      ) : (
        <>
          <EmptyState
            icon="globe-outline"
            title={t('website.intro')}
            hint={t('website.explanation')}
          />
          <Button icon="link" label={t('website.show')} busy={busy} onPress={show} />
        </>
      )}
    </ScrollBody>
  );
}

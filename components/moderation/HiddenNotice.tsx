import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { caseIdOf } from '@/domain/moderation/case';
import { decisionLink } from '@/domain/moderation/decision';
import type { Target } from '@/domain/moderation/report';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { wordingFor } from './wording';

interface Props extends Target {
  /** Set on the page that gives the reason. */
  explained?: boolean;
  /** Set while a post or comment only waits for a moderator. */
  isHeld?: boolean;
}

/** Tells a person that their post is hidden or their account suspended, and leads to the reason. */
export function HiddenNotice({ explained, isHeld, ...target }: Props): ReactElement {
  const { t } = useTranslation();
  const explain = (): void => router.navigate(decisionLink(caseIdOf(target)));
  // A suspension stays above every tab, where it must leave room for the list.
  const isBrief = useIsCramped() && !explained;
  return (
    <Banner
      tone="warm"
      icon="shield-outline"
      title={t(isHeld ? 'decisions.held' : `decisions.hidden.${target.targetType}`)}
      hint={isBrief ? undefined : t(`decisions.effect.${wordingFor(target)}`)}
      action={explained ? undefined : { label: t('decisions.why'), onPress: explain }}
    />
  );
}

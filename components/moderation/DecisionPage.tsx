import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { isInFavour, mayObject, type Decision } from '@/domain/moderation/decision';
import { objectToDecision } from '@/lib/api/moderation';
import { openPost } from '@/lib/navigation';

import { HiddenNotice } from './HiddenNotice';
import { StatementButton } from './StatementButton';

function Quote({ label, text }: { label: string; text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <Card>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <Text>{text}</Text>
    </Card>
  );
}

export function DecisionPage({ decision }: { decision: Decision }): ReactElement {
  const { t } = useTranslation();
  const { targetType, targetId, outcome, excerpt, reason, objection } = decision;
  // A moderator must give a reason, so a suspension without one came with the number.
  const wasCarriedOver = targetType === 'user' && !isInFavour(outcome) && reason === '';
  return (
    <ScrollBody>
      {isInFavour(outcome) ? (
        <Banner
          tone="success"
          icon="shield-checkmark-outline"
          title={t(
            outcome === 'restored' ? `decisions.restored.${targetType}` : `decisions.${outcome}`,
          )}
        />
      ) : (
        <HiddenNotice
          targetType={targetType}
          targetId={targetId}
          isHeld={outcome === 'held'}
          explained
        />
      )}
      <Quote label={t('decisions.yours')} text={excerpt} />
      <Quote
        label={t('moderation.reason')}
        text={wasCarriedOver ? t('moderation.steps.carriedOver') : reason}
      />
      <Quote label={t('decisions.objection')} text={objection} />
      <Text>{t(`decisions.outcomes.${isInFavour(outcome) ? 'restored' : outcome}`)}</Text>
      {mayObject(decision) && (
        <StatementButton
          label={t('decisions.object')}
          field={{ label: t('decisions.objection'), hint: t('decisions.objectionHint') }}
          sendLabel={t('decisions.send')}
          onSend={(text) => objectToDecision(decision, text)}
        />
      )}
      {targetType === 'post' && outcome !== 'cleared' && (
        <Button
          variant="secondary"
          label={t('decisions.openPost')}
          onPress={() => openPost(targetId)}
        />
      )}
    </ScrollBody>
  );
}

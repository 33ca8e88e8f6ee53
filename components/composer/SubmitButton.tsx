import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { isForLater } from '@/domain/posts/form';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { useNow } from '@/hooks/ui/useNow';

interface Props extends ComposerPart {
  busy: boolean;
  onPress: () => void;
}

export function SubmitButton({ control, ...button }: Props): ReactElement {
  const { t } = useTranslation();
  const [original, authorGroupId, schedule] = useWatch({
    control,
    name: ['original', 'authorGroupId', 'schedule'],
  });
  const isLater = isForLater({ authorGroupId, schedule }, useNow());
  const isOut = original && original.phase !== 'scheduled';
  const ifNotOut = isLater ? 'schedule.submit' : 'composer.publish';
  return <Button {...button} label={t(isOut ? 'composer.save' : ifNotOut)} />;
}

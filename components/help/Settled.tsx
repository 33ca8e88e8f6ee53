import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import type { HelpPost } from '@/domain/help/definition';
import { usePostMark } from '@/hooks/posts/usePostMark';

interface Props {
  post: HelpPost;
  changeable?: boolean;
}

/** Whether help has been found or given, with the button to say so. */
export function Settled({ post, changeable }: Props): ReactElement {
  const { t } = useTranslation();
  const [mark, setMark] = usePostMark(post.id, post.status === 'closed' ? 'settled' : 'open');
  const isSettled = mark === 'settled';
  return (
    <>
      {isSettled && (
        <Row>
          <StatusPill tone="success" icon="checkmark-circle" label={t('help.settled')} />
        </Row>
      )}
      {changeable && (
        <Button
          variant="secondary"
          icon={isSettled ? 'refresh' : 'checkmark-circle-outline'}
          label={t(isSettled ? 'help.reopen' : 'help.settle')}
          onPress={() => setMark(isSettled ? 'open' : 'settled')}
        />
      )}
    </>
  );
}

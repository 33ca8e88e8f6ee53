import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { ChatRequest } from '@/domain/chat/calls';
import { threadLink } from '@/domain/chat/thread';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { openChat } from '@/lib/api/chat';

interface Props extends ChatRequest {
  label?: string;
  variant?: 'primary' | 'secondary';
}

/** Opens the chat with someone else or with a group, or says why it cannot. */
export function MessageButton({ label, variant, ...request }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const open = useAction(async () => {
    const threadId = await openChat(request);
    router.navigate(threadLink(threadId, request.postId));
  });
  if (request.userId === user.id) return null;
  return (
    <Button
      variant={variant}
      icon="chatbubble-outline"
      label={label ?? t('chat.message')}
      busy={open.busy}
      onPress={open.run}
    />
  );
}

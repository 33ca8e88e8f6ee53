import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { isForGroups } from '@/domain/accounts/audiences';
import { mayInGroup } from '@/domain/groups/roles';
import { homeOfAuthor } from '@/domain/posts/addressing';
import { useAccount } from '@/hooks/account/useAccount';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';

interface AlertChoice {
  isOffered: boolean;
  isOn: boolean;
  setOn: (isOn: boolean) => void;
}

/** An alert is news by an official group for its municipality. In a hurry, one tap sets all that. */
export function useAlertChoice({ control }: ComposerPart): AlertChoice {
  const { user } = useAccount();
  const type = useField(control, 'type');
  const alert = useField(control, 'alert.isOn');
  const author = useField(control, 'authorGroupId');
  const target = useField(control, 'municipalityId');
  const visibility = useField(control, 'visibility');
  const onWebsite = useField(control, 'onWebsite');
  const original = useWatch({ control, name: 'original' });
  const undo = useRef<() => void>(null);
  const groupIds = Object.keys(user.groups).filter((id) => mayInGroup(user, id, 'postAsGroup'));
  const senderId = [author.value, ...groupIds].find((id) => id && user.groups[id]?.officialFor);

  function setOn(isWanted: boolean): void {
    if (isWanted) type.onChange('news');
    if (isWanted === alert.value) return;
    alert.onChange(isWanted);
    // An alert should also reach those without the app.
    onWebsite.onChange(isWanted || (original?.onWebsite ?? false));
    if (!isWanted || !senderId) return undo.current?.();
    undo.current = () => {
      author.onChange(author.value);
      target.onChange(target.value);
      visibility.onChange(visibility.value);
    };
    author.onChange(senderId);
    target.onChange(homeOfAuthor(user, senderId));
    if (isForGroups(visibility.value)) visibility.onChange('municipality');
  }
  // The switch keeps its state while another type is tried.
  const isOn = type.value === 'news' && alert.value;
  return { isOffered: !!senderId, isOn, setOn };
}

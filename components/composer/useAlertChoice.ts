import { useRef } from 'react';
import { homeOfAuthor, isForGroups } from '@/domain/posts/addressing';
import { useAccount } from '@/hooks/account/useAccount';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { groupOptions } from './groupOptions';

interface AlertChoice {
  isOffered: boolean;
  isOn: boolean;
  setOn: (isOn: boolean) => void;
}

/** An alert is news by an official group for its municipality. In a hurry, one tap sets all that. */
export function useAlertChoice({ control }: ComposerPart): AlertChoice {
  const { user } = useAccount();
  const alert = useField(control, 'alert.isOn');
  const author = useField(control, 'authorGroupId');
  const target = useField(control, 'municipalityId');
  const visibility = useField(control, 'visibility');
  const undo = useRef<() => void>(null);
  const groupIds = groupOptions(user, 'postAsGroup').map(({ value }) => value);
  const senderId = [author.value, ...groupIds].find((id) => id && user.groups[id]?.officialFor);

  function setOn(isOn: boolean): void {
    if (isOn === alert.value) return;
    alert.onChange(isOn);
    if (!isOn || !senderId) return undo.current?.();
    undo.current = () => {
      author.onChange(author.value);
      target.onChange(target.value);
      visibility.onChange(visibility.value);
    };
    author.onChange(senderId);
    target.onChange(homeOfAuthor(user, senderId));
    if (isForGroups(visibility.value)) visibility.onChange('municipality');
  }
  return { isOffered: !!senderId, isOn: alert.value, setOn };
}

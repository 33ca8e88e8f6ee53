import type { FieldDescription } from '@/components/forms/FieldValue';
import { viewOf } from '@/components/posts/views';
import { timeText } from '@/components/schedule/timeText';
import { isForGroups } from '@/domain/accounts/audiences';
import { dotted } from '@/domain/dotted';
import { meaningOf } from '@/domain/posts/addressing';
import type { PostInput } from '@/domain/posts/calls';
import type { Post } from '@/domain/posts/post';
import { municipalityName } from '@/domain/regions';
import { i18n } from '@/lib/i18n';
import { teamLabel } from '@/lib/i18n/readers';
import { currentAccount } from '@/lib/stores/session';

/** One field of the post, as that input would leave it. */
export function describePostField(name: string, input: PostInput, post: Post): FieldDescription {
  const { titleLabel, describeField } = viewOf(post.type);
  switch (name) {
    case 'title':
      return { label: titleLabel?.() ?? i18n.t('composer.title'), text: input.title };
    case 'body':
      return { label: i18n.t('composer.body'), text: input.body };
    case 'pictures':
      return { label: i18n.t('pictures.label'), pictures: input.imageUrls ?? [] };
    case 'documents':
      return {
        label: i18n.t('documents.label'),
        text: input.documents?.map((one) => one.name).join('\n'),
      };
    case 'publishAt':
      return {
        label: i18n.t('schedule.publishAt'),
        text: timeText('appears', input.schedule?.publishAt),
      };
    case 'showUntil':
      return {
        label: i18n.t('schedule.showUntil'),
        text: timeText('ends', input.schedule?.showUntil),
      };
    case 'noComments':
      return {
        label: i18n.t('schedule.comments'),
        text: i18n.t(input.noComments ? 'schedule.noComments' : 'schedule.commentsOn'),
      };
    case 'readers':
      return { label: i18n.t('composer.visibility'), text: readersText(input, post) };
    default:
      return describeField?.(name, input, post) ?? { label: name };
  }
}

function readersText(input: PostInput, { authorGroupId }: Post): string {
  const { visibility, municipalityId, groupIds, onWebsite } = input;
  const { user, region } = currentAccount();
  const readers =
    teamLabel(user, input) ??
    i18n.t(`composer.visibilities.${meaningOf(visibility, authorGroupId)}`);
  return isForGroups(visibility)
    ? dotted(readers, ...(groupIds ?? []).map((id) => user.groups[id]?.name))
    : dotted(
        readers,
        municipalityId && municipalityName(region, municipalityId),
        onWebsite && i18n.t('composer.onWebsite'),
      );
}

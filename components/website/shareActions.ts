import type { MenuAction } from '@/constants/ui';
import { postLink, type BasePost } from '@/domain/postBase/basePost';
import { appLinkPath, hasPublicPage, hasReaders, postPagePath } from '@/domain/website/addresses';
import { i18n } from '@/lib/i18n';
import { openWebsite } from '@/lib/navigation';
import { pageAddress, share } from '@/lib/share';

function shareAction(url: string, hint: string): MenuAction {
  return { icon: 'share-outline', label: i18n.t('pages.share'), hint, onPress: () => share(url) };
}

export function publicPageActions(url: string, printHint: string): MenuAction[] {
  return [
    shareAction(url, i18n.t('pages.forAnyone')),
    {
      icon: 'print-outline',
      label: i18n.t('pages.openPage'),
      hint: printHint,
      onPress: () => openWebsite(url),
    },
  ];
}

export function shareActionsOf(post: BasePost): MenuAction[] {
  if (!hasReaders(post)) return [];
  return hasPublicPage(post)
    ? publicPageActions(pageAddress(postPagePath, post.id), i18n.t('pages.printPoster'))
    : [shareAction(pageAddress(appLinkPath, postLink(post.id)), i18n.t('pages.forReaders'))];
}

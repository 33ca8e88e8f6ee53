import { router, type Href } from 'expo-router';
import { Linking } from 'react-native';
import { isGuest } from '@/domain/accounts/user';
import type { ReportSubject } from '@/domain/moderation/calls';
import { postLink, type Section } from '@/domain/postBase/basePost';
import type { PostType } from '@/domain/posts/post';
import { currentAccount, useSession } from '@/lib/stores/session';
import { i18n } from './i18n';
import { showToast } from './stores/toast';

/** A screen that a link opened has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(useSession.getState().userId ? '/' : '/welcome');
}

/** A new post of a type, or the draft or published post with that id. */
export type ComposerParams = {
  type?: PostType;
  /** The group to write as. */
  authorGroupId?: string;
  /** The group in whose forum to write. */
  forumOf?: string;
  draftId?: string;
  postId?: string;
};

export function openComposer(params: ComposerParams): void {
  router.navigate({ pathname: '/compose', params });
}

export function openPost(postId: string): void {
  router.navigate(postLink(postId));
}

export function openSection(section: Section): void {
  const hasTab = section !== 'feed' && !isGuest(currentAccount().user);
  router.dismissTo(hasTab ? `/${section}` : '/');
}

export function profileLink(userId: string): string {
  return `/user/${userId}`;
}

export function openReport(params: ReportSubject): void {
  router.navigate({ pathname: '/report', params });
}

export function openProfile(userId: string): void {
  router.navigate(profileLink(userId));
}

/** Follows a notification's link. A push comes from outside, so only the app's own routes open. */
export function openLink(link: string): void {
  if (/^\/(\w|$)/.test(link)) router.navigate(link as Href);
}

/** Not through expo-linking, which in a browser would put the page in the app's place. */
export function openWebsite(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('kit.linkFailed'), 'danger'));
}

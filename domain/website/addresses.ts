/** The app makes these addresses itself, so that sharing works offline and without a wait. */
import type { Language } from '../language';
import { postLink, type BasePost } from '../postBase/basePost';

/** The function that serves them. Each path below follows its address. */
export const PAGES_FUNCTION = 'pages';

/** A hidden, scheduled or ended post has no audiences. */
export function hasReaders({ audiences }: BasePost): boolean {
  return audiences.length > 0;
}

export function hasPublicPage(post: BasePost): boolean {
  return post.onWebsite && hasReaders(post);
}

export function postPagePath(postId: string, language: Language): string {
  return `${postLink(postId)}/${language}`;
}

export function weekPagePath(municipalityId: string, language: Language): string {
  return `/week/${municipalityId}/${language}`;
}

/** Of a page that shows nothing, and leads to a route of the app. */
export function appLinkPath(route: string, language: Language): string {
  return `/open${route}/${language}`;
}

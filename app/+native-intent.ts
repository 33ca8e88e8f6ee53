import { noteLink } from '@/lib/session/waitingLink';

/** The router passes each link from outside the app through here. */
export function redirectSystemPath({ path }: { path: string }): string {
  noteLink(path);
  return path;
}

import { publicLink } from '@/functions/src/website/postPage';
import { publicPages } from '@/functions/src/website/publicPages';
import { server } from './server';

export const fetchPage = (address: string) => publicPages.answer(server.services, address);

export const linkTo = async (reader, { id }) => (await reader.call(publicLink, { postId: id })).url;

/** What a visitor reads there, without the markup. */
export async function textAt(address: string) {
  const [main] = (await fetchPage(address)).body.match(/<main>.*<\/main>/s);
  return main.replace(/<.*?>/gs, ' ').replace(/\s+/g, ' ');
}

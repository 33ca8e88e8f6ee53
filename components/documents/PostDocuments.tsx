import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { trustedMediaUrl } from '@/lib/media';
import { openWebsite } from '@/lib/navigation';
import { DocumentRow } from './DocumentRow';

export function PostDocuments({ post }: { post: Post }): ReactElement | null {
  const documents = post.documents?.filter(({ url }) => trustedMediaUrl(url)) ?? [];
  if (documents.length === 0) return null;
  return (
    <View>
      {documents.map((one) => (
        <DocumentRow key={one.url} document={one} onPress={() => openWebsite(one.url)} />
      ))}
    </View>
  );
}

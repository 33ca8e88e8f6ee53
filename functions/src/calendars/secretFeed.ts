import { refuseUnless } from '@/domain/refusal';
import { fileEndpoint, type FileEndpoint, type ServedFile } from '../core/fileEndpoint';
import type { Context, ServerServices } from '../core/services';
import { ownerOfKey, type FeedOwner } from './feedKeys';

export interface FeedFile extends Pick<ServedFile, 'headers'> {
  /** Refuses with `notFound` when the owner is gone. */
  write(ownerId: string, context: Context): Promise<string>;
}

export interface SecretFeed<FileName> extends FileEndpoint {
  urlOf(services: ServerServices, key: string, file: FileName): string;
}

const KEY_AND_FILE = /\/(\w{1,100})\/([^/]+)$/;

/** An HTTP function that serves `/<key>/<file>` to whoever knows the key. */
export function secretFeed<FileName extends string>(
  name: string,
  kind: FeedOwner['kind'],
  files: Record<FileName, FeedFile>,
): SecretFeed<FileName> {
  const filesByName = new Map(Object.entries<FeedFile>(files));

  async function find(path: string, context: Context): Promise<ServedFile> {
    const [, key = '', fileName = ''] = KEY_AND_FILE.exec(path) ?? [];
    const file = filesByName.get(fileName);
    const owner = file && (await ownerOfKey(key));
    refuseUnless(file && owner?.kind === kind, 'notFound');
    return { headers: file.headers, body: await file.write(owner.ownerId, context) };
  }

  return {
    ...fileEndpoint(name, find),
    urlOf: (services, key, file) => `${services.functionUrl(name)}/${key}/${file}`,
  };
}

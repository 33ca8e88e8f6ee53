const ON_MEDIA_SERVER = /^http:\/\/[\w.-]+:\d+82\/media\/([\w-]+)\/[\w-]+\.(?:jpg|pdf)$/;
const ON_PHONE = /^file:\/\/\/(?:[^?#]*\/)?tilia-media\/([\w-]+)\/[\w-]+\.(?:jpg|pdf)$/;

/** Whose file this is, on the dev media server (ports end in 82) or in a phone's own files. */
export function ownerOf(url: string): string | null {
  return (ON_MEDIA_SERVER.exec(url) ?? ON_PHONE.exec(url))?.[1] ?? null;
}

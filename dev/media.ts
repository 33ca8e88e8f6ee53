const ON_MEDIA_SERVER = /^http:\/\/[\w.-]+:\d+82\/media\/([\w-]+)\/[\w-]+\.jpg$/;
const ON_PHONE = /^file:\/\/\/(?:[^?#]*\/)?tilia-media\/([\w-]+)\/[\w-]+\.jpg$/;

/** Whose picture this is, on the dev media server (ports end in 82) or in a phone's own files. */
export function ownerOf(url: string): string | null {
  return (ON_MEDIA_SERVER.exec(url) ?? ON_PHONE.exec(url))?.[1] ?? null;
}

import assert from 'node:assert/strict';
import sharp from 'sharp';
import { drawPdf } from '@/dev/artwork/pdf';
import { withDeadline } from '@/domain/durations';
import { pictureUrl } from '@/domain/fields';
import { SERVICE_DEADLINES, type MediaStore } from '@/domain/services';
import type { Test } from './runner';

interface MediaSetup {
  /** The app's `upload`, which here gets a `data:` URI, with the server's `remove` and `ownerOf`. */
  media: MediaStore;
  /** Whom the store takes the uploader for. */
  ownerId: string;
}

export function mediaContract(test: Test, { media, ownerId }: MediaSetup): void {
  async function upload(): Promise<string> {
    const picture = sharp({ create: { width: 8, height: 6, channels: 3, background: 'green' } });
    const jpeg = await picture.jpeg().toBuffer();
    return media.upload({ uri: `data:image/jpeg;base64,${jpeg.toString('base64')}`, ownerId });
  }
  const remove = (url: string) => withDeadline(media.remove(url), SERVICE_DEADLINES.media);

  test('media: each upload has a URL of its own, which names its owner and needs no login', async () => {
    const urls = [await upload(), await upload()];
    assert.notEqual(urls[0], urls[1]);
    for (const url of urls) {
      assert.equal(pictureUrl.parse(url), url);
      assert.equal(media.ownerOf(url), ownerId);
      const { width, height } = await sharp(await (await fetch(url)).arrayBuffer()).metadata();
      assert.deepEqual([width, height], [8, 6]);
      await remove(url);
    }
  });

  const uploadPdf = media.uploadPdf?.bind(media);
  if (uploadPdf) {
    test('media: a PDF has its owner, is served unchanged as a PDF, and can be removed', async () => {
      const pdf = drawPdf('Contract');
      const url = await uploadPdf({
        uri: `data:application/pdf;base64,${pdf.toString('base64')}`,
        ownerId,
      });
      assert.equal(media.ownerOf(url), ownerId);
      const served = await fetch(url);
      assert.equal(served.headers.get('Content-Type'), 'application/pdf');
      assert.ok(pdf.equals(Buffer.from(await served.arrayBuffer())));
      await remove(url);
      assert.equal((await fetch(url)).ok, false);
    });
  }

  test('media: a removed picture is gone, others stay, and removing it again succeeds', async () => {
    const [removed, kept] = [await upload(), await upload()];
    await remove(removed);
    await remove(removed);
    assert.deepEqual([(await fetch(removed)).ok, (await fetch(kept)).ok], [false, true]);
    await remove(kept);
  });

  test("media: a URL that only resembles the store's has no owner", async () => {
    const url = await upload();
    const { host, hostname, pathname } = new URL(url);
    const lookalikes = [
      '',
      'not a URL',
      `https://other.example${pathname}`,
      `https://${hostname}.other.example${pathname}`,
      `https://${host}@other.example${pathname}`,
      `https://other.example/?${url}`,
      `${url}/../../someone-else/picture.jpg`,
    ];
    assert.deepEqual(
      lookalikes.filter((one) => media.ownerOf(one) !== null),
      [],
    );
    await remove(url);
  });
}

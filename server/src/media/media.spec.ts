import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createImage, uploadFile, uploadPhoto } from '../../test/support/photos.js';
import { startTestServer } from '../../test/support/test-server.js';

const { anonymous, apiUrl, createUser } = await startTestServer();

async function readStoredMetadata(image) {
  const user = await createUser();
  const upload = await uploadFile(apiUrl, user, await image.toBuffer());
  return sharp((await user.get(upload.body.photoUrl)).body).metadata();
}

describe('POST /media', () => {
  it.each(['jpeg', 'png', 'webp'])('stores a %s image as a JPEG', async (format) => {
    const metadata = await readStoredMetadata(createImage().toFormat(format));

    expect(metadata).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
  });

  it('removes EXIF data', async () => {
    const image = createImage()
      .jpeg()
      .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });

    expect((await readStoredMetadata(image)).exif).toBeUndefined();
  });

  it('applies the EXIF orientation', async () => {
    const image = createImage(64, 48).jpeg().withMetadata({ orientation: 6 });

    expect(await readStoredMetadata(image)).toMatchObject({ width: 48, height: 64 });
  });

  it('scales the longer edge down to 2,048 pixels', async () => {
    const metadata = await readStoredMetadata(createImage(4096, 1024).jpeg());

    expect(metadata).toMatchObject({ width: 2048, height: 512 });
  });

  it('returns 413 for a file over 10 MB', async () => {
    const content = Buffer.alloc(10 * 1024 * 1024 + 1);

    const response = await uploadFile(apiUrl, await createUser(), content);

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it('returns 413 for an image over 50 megapixels', async () => {
    const content = await createImage(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer();

    const response = await uploadFile(apiUrl, await createUser(), content);

    expect(response).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('7100 x 7100') },
    });
  });

  it.each([
    ['text', 'not an image'],
    ['an empty file', ''],
    ['an SVG image', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('returns 415 for %s', async (_name, content) => {
    const response = await uploadFile(apiUrl, await createUser(), content);

    expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_image' } });
  });

  it('returns 415 for a truncated JPEG', async () => {
    const jpeg = await createImage(800, 600).jpeg().toBuffer();

    const response = await uploadFile(
      apiUrl,
      await createUser(),
      jpeg.subarray(0, jpeg.length / 2),
    );

    expect(response.status).toBe(415);
  });

  it('returns 400 for a request with no file', async () => {
    const user = await createUser();

    const response = await user.post('/media', {});

    expect(response).toMatchObject({ status: 400, body: { issues: [{ path: 'file' }] } });
  });
});

describe('GET /media/:id', () => {
  it('returns 404 to another member', async () => {
    const photoUrl = await uploadPhoto(apiUrl, await createUser());
    const otherUser = await createUser();

    expect((await otherUser.get(photoUrl)).status).toBe(404);
  });

  it('returns 401 without a session', async () => {
    const photoUrl = await uploadPhoto(apiUrl, await createUser());

    expect((await anonymous.get(photoUrl)).status).toBe(401);
  });
});

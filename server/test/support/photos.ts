import sharp from 'sharp';

/** Returns a sharp pipeline for a single-colour image. */
export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#c86432' } });
}

export async function uploadFile(apiUrl, user, content) {
  const form = new FormData();
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  const response = await fetch(`${apiUrl}/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.accessToken}` },
    body: form,
  });
  return { status: response.status, body: await response.json() };
}

/** Uploads a small JPEG and resolves to its photoUrl. */
export async function uploadPhoto(apiUrl, user) {
  const response = await uploadFile(apiUrl, user, await createImage().jpeg().toBuffer());
  return response.body.photoUrl;
}

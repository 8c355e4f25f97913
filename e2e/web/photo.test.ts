import { limits } from '@nudge/protocol';
import { expect, test } from 'vitest';
import { axeViolations, openStage } from './harness/index.ts';
import { expectStatus, limitUploads, nudgeWith, received, reloadOnceSaved, samAndMaya } from './harness/thread.ts';
import { drawHalves, GPS_MARK, heic, lookAt, withPhoneExif } from './photos/index.ts';

async function choose(visitor, name, buffer) {
  const [chooser] = await Promise.all([
    visitor.page.waitForEvent('filechooser'),
    visitor.button('Add a photo').click(),
  ]);
  await chooser.setFiles({ name, buffer, mimeType: `image/${name.split('.')[1]}` });
}

function storedDrafts({ page }) {
  return page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const store = (await done(indexedDB.open('files'))).transaction('values').objectStore('values');
    const files = await done(store.getAll(IDBKeyRange.bound('draft-', 'draft.')));
    return files.map((bytes) => ({ readable: new TextDecoder().decode(bytes.subarray(0, 64)).includes('JFIF') }));
  });
}

test('a photo arrives as an upright JPEG without EXIF, whatever it was, or the sender is told why not', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  await sam.openThread('Maya');
  let sent = 0;

  async function sendPreviewed() {
    await sam.button('Photo to send').waitFor();
    await sam.button('Send').click();
    const { id, content } = await received(maya, sam, ++sent);
    const bytes = Buffer.from(await maya.engine.nudges.media(id));
    expect(bytes.subarray(0, 3).toString('hex')).toBe('ffd8ff');
    expect(bytes.includes('Exif') || bytes.includes(GPS_MARK)).toBe(false);
    const look = await lookAt(sam.page, bytes);
    expect(content).toMatchObject({ kind: 'photo', width: look.width, height: look.height });
    return look;
  }

  const sideways = await drawHalves(sam.page, 'image/jpeg', 4032, 3024, 'blue');
  await choose(sam, 'IMG_1.jpeg', withPhoneExif(sideways));
  await sam.field('Nudge').fill('The view');
  await sam.button('Photo to send').waitFor();
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.goHome();
  await sam.openThread('Maya');
  await reloadOnceSaved(sam);
  expect(await storedDrafts(sam)).toEqual([{ readable: false }]);
  expect(await sendPreviewed()).toEqual({ width: 1536, height: 2048, corners: ['red', 'blue'] });
  await expectStatus(nudgeWith(sam, 'The view'), 'Delivered');
  expect(await storedDrafts(sam)).toEqual([]);

  const seeThrough = await drawHalves(sam.page, 'image/png', 300, 200, 'transparent');
  await choose(sam, 'logo.png', seeThrough);
  expect(await sendPreviewed()).toEqual({ width: 300, height: 200, corners: ['red', 'white'] });

  for (const name of ['IMG_2.heic', 'photo.png']) {
    await choose(sam, name, heic);
    expect(await sendPreviewed()).toEqual({ width: 1600, height: 1200, corners: ['red', 'blue'] });
  }

  for (const type of ['paste', 'drop']) {
    await sam.field('Nudge').evaluate(
      (field, { type, bytes }) => {
        const data = new DataTransfer();
        data.items.add(new File([new Uint8Array(bytes)], 'image.png'));
        const details = { clipboardData: data, dataTransfer: data, bubbles: true, cancelable: true };
        field.dispatchEvent(type === 'paste' ? new ClipboardEvent(type, details) : new DragEvent(type, details));
      },
      { type, bytes: [...seeThrough] },
    );
    expect(await sendPreviewed()).toMatchObject({ width: 300 });
  }

  // A good picture, padded in the page so that no such file has to cross to it.
  const dropPadded = (size) =>
    sam.field('Nudge').evaluate(
      (field, { bytes, size }) => {
        const padded = new Blob([
          new Uint8Array(bytes),
          ...Array(Math.ceil(size / 1e6)).fill(new Blob([new Uint8Array(1e6)])),
        ]);
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([padded.slice(0, size)], 'huge.png'));
        field.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true, cancelable: true }));
      },
      { bytes: [...seeThrough], size },
    );
  await dropPadded(limits.pictureFileBytes);
  expect(await sendPreviewed()).toMatchObject({ width: 300 });

  await sam.field('Nudge').fill('Still here');
  await dropPadded(limits.pictureFileBytes + 1);
  await sam.text('That file is over 100 MB, too large for a photo.').waitFor();
  for (const [bytes, sentence] of [
    [Buffer.from('%PDF-1.7\nA letter'), 'That is a PDF file, not a photo.'],
    [Buffer.from('Only some words'), 'That file is not a photo.'],
    [sideways.subarray(0, 100), 'That photo is damaged'],
    [Buffer.alloc(0), 'That file is empty.'],
    [heic.subarray(0, 200), 'That photo is damaged'],
  ]) {
    await choose(sam, 'photo.jpeg', bytes);
    await sam.text(sentence).waitFor();
  }
  expect(await axeViolations(sam.page)).toEqual([]);
  expect(await sam.field('Nudge').inputValue()).toBe('Still here');
  expect(await sam.button('Photo to send').count()).toBe(0);

  await limitUploads(sam, 4000);
  await choose(sam, 'IMG_1.jpeg', sideways);
  await sam.button('Photo to send').waitFor();
  await sam.button('Send').click();
  const progress = sam.role('progressbar', 'Uploading');
  await expect.poll(async () => Number(await progress.getAttribute('aria-valuenow'))).toBeGreaterThan(0);
  await limitUploads(sam, -1);
  await expectStatus(nudgeWith(sam, 'Still here'), 'Delivered');
  expect(await progress.count()).toBe(0);

  await stage.server.sql('update media set bytes = 2000000000');
  await sam.field('Nudge').fill('No room');
  await choose(sam, 'logo.png', seeThrough);
  await sam.button('Photo to send').waitFor();
  await sam.button('Send').click();
  const refused = nudgeWith(sam, 'No room');
  await expectStatus(refused, 'Not sent');
  await sam.text('You have used all your space').waitFor();
  await sam.button('Discard').click();
  await refused.waitFor({ state: 'detached' });
});

test('an urgent photo is only named while it rings, opens full size in the thread and is released after', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  await sam.page.evaluate(() => {
    const held = new Set();
    const { createObjectURL, revokeObjectURL } = URL;
    URL.createObjectURL = (blob) => [...held.add(createObjectURL(blob))].at(-1);
    URL.revokeObjectURL = (url) => held.delete(url) && revokeObjectURL(url);
    window.held = held;
  });
  const decrypted = () => sam.page.evaluate(() => window.held.size);
  const bytes = await drawHalves(sam.page, 'image/jpeg', 1200, 900, 'blue');
  await maya.engine.nudges.send(sam.userId, { kind: 'photo', bytes, width: 1200, height: 900 }, { urgent: true });
  await sam.testId('incoming-urgent').getByText('Photo').waitFor();
  expect(await decrypted()).toBe(0);

  await sam.button('Open in app').click();
  const photo = sam.button('Photo from Maya');
  await expect.poll(() => photo.locator('img').evaluate((image) => image.naturalWidth)).toBe(1200);
  expect(await axeViolations(sam.page)).toEqual([]);
  await photo.click();
  const viewed = sam.role('dialog', 'Photo from Maya').locator('img');
  await expect.poll(async () => (await viewed.boundingBox())?.width).toBe(390);
  await sam.button('Zoom in').click();
  await expect.poll(async () => (await viewed.boundingBox())?.width).toBeGreaterThan(900);
  await expect.poll(async () => (await viewed.boundingBox())?.x).toBeLessThan(-280);
  expect(await axeViolations(sam.page)).toEqual([]);
  await sam.page.keyboard.press('Escape');
  await viewed.waitFor({ state: 'detached' });

  expect(await decrypted()).toBe(1);
  await sam.goHome();
  await expect.poll(decrypted).toBe(0);
});

test('a draft goes with the thread when the other person deletes their account', async () => {
  const stage = await openStage();
  const { sam, maya } = await samAndMaya(stage);
  const preferences = () => sam.page.evaluate(() => localStorage.getItem('preferences'));
  await sam.openThread('Maya');
  await sam.field('Nudge').fill('Half a thought');
  await choose(sam, 'view.png', await drawHalves(sam.page, 'image/png', 300, 200));
  await expect.poll(() => storedDrafts(sam)).toHaveLength(1);
  expect(await preferences()).toContain(maya.userId);

  await maya.engine.account.deleteAccount('DELETE');
  await sam.text('This person is not in your circle').waitFor();
  await sam.button('Photo to send').waitFor({ state: 'detached' });
  await expect.poll(() => storedDrafts(sam)).toEqual([]);
  expect(await preferences()).not.toContain(maya.userId);
});

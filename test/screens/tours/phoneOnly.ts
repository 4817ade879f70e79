import { regular } from '../cast';
import type { Tour } from '../tour';

export const phoneOnly: Tour = async ({ stack, locale, open }) => {
  const app = await open((await regular(stack, locale)).person, '/#update-needed');
  await app.text('errors.update.title').waitFor();
  await app.page.locator(':focus').blur();
  await app.show('Update needed', 'errors.update.title');
  await app.page.goto('/face-reading/with/bigPicture#camera-denied');
  await app.text('face.steps.empty.title').waitFor();
  await app.show('Camera denied', 'face.denied.camera.title');
};

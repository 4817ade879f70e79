import { routes } from '@dalmasil/contract';
import { imageDimensionsFromData } from 'image-dimensions';
import type { Desk } from '../consultations/desk';
import { openSession, type Subject } from '../consultations/opening';
import { askerOf } from '../consultations/routes';
import type { Api } from '../platform/api';
import { Refusal } from '../platform/problem';

/** What model servers take. The app always sends JPEG. */
const PHOTO_TYPES = ['jpeg', 'png', 'webp'];

/** The session keeps nothing of the photo: it goes from memory to the model, and is dropped. */
const SUBJECT: Subject = { profileIds: [], names: [], facts: { kind: 'face' } };

export function serveFace(api: Api, desk: Desk): void {
  api.serve(routes.readFace, (call) => {
    const bytes = call.req.file?.buffer;
    const type = bytes && imageDimensionsFromData(bytes)?.type;
    if (!bytes || !type || !PHOTO_TYPES.includes(type)) {
      throw new Refusal('invalid_input', 'photo: expected a JPEG, PNG or WebP image');
    }
    const photo = { bytes, mediaType: `image/${type}` };
    return openSession(desk, askerOf(call), { ...call.body, type: 'face' }, async () => SUBJECT, photo);
  });
}

import { routes } from '@dalmasil/contract';
import { drawnPhoto } from '../../support/drawnPhotos';
import { LINES, regular } from '../cast';
import type { Device } from '../device';
import type { Tour } from '../tour';

export const saju: Tour = async ({ stack, locale, open }) => {
  const me = await regular(stack, locale);
  const app = await open(me.person);
  await app.showWaitAndFailure('Saju', `/saju/${(await me.consult()).id}`, routes.getSession);
  await app.show('Saju', app.find('button', 'chat.evidence'), { whole: true });
  await app.showBelow('Luck', 'saju.luck.title');
  await app.showBelow('Balance', 'saju.balance.title');
  await app.showBelow('Time', 'saju.time.title');
  await app.showOverlay('Chart card', 'share.open', app.find('img', 'share.preview'));
  await app.showOverlay('Evidence', 'chat.evidence');
  await app.showOverlay('Glossary', 'saju.time.why');
  await app.text('saju.topics.title').scrollIntoViewIfNeeded();
  await app.showOffline('Saju');

  const { id } = await me.person.addProfile({ name: LINES[locale].longName, isSelf: false, birthTime: null });
  const reading = stack.model.hold();
  const topic = await me.person.open({ type: 'sajuDeep', topic: 'wealth', profileIds: [id] });
  await app.page.goto(`/saju/${topic.id}`);
  await app.show('Topic of three pillars, being read', 'chat.typing');
  await reading.cut();
  await app.find('button', 'common.retry').scrollIntoViewIfNeeded();
  await app.show('Reading failed', 'common.retry');
};

const STACKED_DECK = `
  create function stack_deck() returns trigger language plpgsql as $$
  begin
    new.cards := (select json_agg(json_build_object('cardId', (array[14, 12, 5])[array_position(new.slots, slot)],
      'reversed', array_position(new.slots, slot) = 2) order by slot) from generate_series(0, 77) slot);
    return new;
  end $$;
  create trigger stack_deck before update on decks for each row execute function stack_deck()`;

export const tarot: Tour = async ({ stack, locale, open }) => {
  const app = await open((await regular(stack, locale)).person, '/tarot/with/daily');
  await app.show('Question', 'tarot.heading');
  await app.tap('tarot.shuffle');
  await app.show('Question missing', 'tarot.questionMissing');
  await app.tap('tarot.examples.heart');
  await app.tap('tarot.shuffle');
  await app.show('Deck', 'tarot.prompts.daily.first');
  await app.showOffline('Deck');
  // The cards with the longest words in their names come up, wherever the taps fall.
  await stack.db.pool.query(STACKED_DECK);
  for (const card of ['first', 'second', 'third']) {
    await app.text(`tarot.prompts.daily.${card}`).waitFor();
    await app.tap('tarot.pickForMe');
  }
  await app.show('Drawn', 'tarot.prompts.daily.done');
  await app.tap('tarot.read');
  await app.show('Tarot', app.find('button', 'chat.report.action'), { whole: true });
  await app.showOverlay('Card up close', new RegExp(locale === 'ko' ? '방향' : 'Upright|Reversed'));
  await app.showOverlay('Tarot card', 'share.open', app.find('img', 'share.preview'));
};

async function choosePhoto(app: Device, ...faces: Parameters<typeof drawnPhoto>) {
  const buffer = await (await drawnPhoto(...faces)).jpeg().toBuffer();
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('face.gallery')]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export const face: Tour = async ({ stack, locale, open }) => {
  const app = await open((await regular(stack, locale)).person, '/face-reading/with/bigPicture');
  await app.show('No photo', 'face.steps.empty.title', { whole: true });
  await app.tap('face.gallery');
  await app.show('Consent missing', 'face.consentNeeded');
  await app.tap('face.consent', 'checkbox');
  await choosePhoto(app, 'yeonu', 'dojin');
  await app.show('Two faces', 'face.steps.refused.title');
  await choosePhoto(app, 'yeonu');
  await app.show('One face', 'face.steps.ready.title');
  await app.showOffline('One face');

  const reading = stack.model.hold();
  await app.tap('face.send');
  await app.show('Being read', 'face.steps.sending.title');
  await reading.cut();
  await app.show('Reading failed', 'face.steps.failed.title');
  await app.tap('face.sendAgain');
  await app.show('Face reading', app.find('button', 'chat.report.action'), { whole: true });
};

import type { Locale } from '@dalmasil/saju/types';
import type { Page } from '@playwright/test';
import { composeReply } from '../../dev/server/standInModel/composeReply';
import { says } from '../support/modelServer';
import type { PhoneOptions } from '../support/phone';
import type { Stack } from '../support/stack';
import { Device, type Scene } from './device';
import { allowTextScale } from './largeText';
import type { Tour } from './tour';
import { onboarding, profiles, settings, signIn } from './tours/account';
import { chat, chatTrouble, room } from './tours/chat';
import { compatibility, invitation } from './tours/compatibility';
import { fortune, history, home } from './tours/everyDay';
import { phoneOnly } from './tours/phoneOnly';
import { face, saju, tarot } from './tours/readings';
import { store } from './tours/store';

/** Every screen, sheet and dialog, in each of its states. */
export const TOURS: Record<string, Tour> = {
  onboarding,
  'sign-in': signIn,
  home,
  saju,
  chat,
  'chat-trouble': chatTrouble,
  compatibility,
  invitation,
  room,
  tarot,
  face,
  fortune,
  history,
  profiles,
  settings,
};

/** These need the dev entry, for its ads and billing and for what only a phone comes to. */
export const DEV_TOURS: Record<string, Tour> = { store, 'phone-only': phoneOnly };

/** Fortunes and findings change with the day, and a tour must show the same ones each time. */
const TOUR_DAY = '2027-01-06T10:00:00+09:00';

interface Walk {
  stack: Stack;
  phone: (options: PhoneOptions) => Promise<Page>;
  locale: Locale;
  visit: (scene: Scene) => Promise<void>;
}

export async function walk(tour: Tour, { stack, phone, locale, visit }: Walk) {
  stack.clock.set(TOUR_DAY);
  stack.model.always((res, request) => says(composeReply(request.body.messages))(res, request));
  await tour({
    stack,
    locale,
    async open(as, path) {
      // The app reads the motion setting as it starts, so the phone begins on a page without it.
      const page = await phone({ as, locale, path: '/health', width: 320, height: 640 });
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await page.clock.setSystemTime(stack.clock.now());
      await allowTextScale(page);
      if (path) await page.goto(path);
      return new Device(page, locale, visit);
    },
  });
}

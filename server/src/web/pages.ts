import { withHonorific } from '@dalmasil/saju';
import type { Localized } from '@dalmasil/saju/types';
import escapeHtml from 'escape-html';
import express, { type Response, type Router } from 'express';
import type { Platform } from '../platform/platform';
import { type InviteLookup, lookUpInvite } from '../rooms/invites';
import { deletionPage } from './deletionPage';
import type { WebBuild } from './webBuild';

interface Card {
  title: string;
  description: string;
}

const APP_CARD: Card = {
  title: '달마실 Dalmasil',
  description: '달 밝은 밤, 마실 가듯 나누는 나의 사주 이야기',
};

const INVITE_DESCRIPTION: Localized = {
  ko: '한 방에서 함께 듣는 우리 둘의 궁합. 앱도 가입도 필요 없어요.',
  en: 'One room, one teller, the two of you. No app or account needed.',
};

function inviteCard({ state, invite }: InviteLookup): Card {
  if (state !== 'open') return APP_CARD;
  const { name } = invite.inviter;
  const title: Localized = {
    ko: `${withHonorific(name)}이 궁합을 함께 보자고 해요`,
    en: `${name} invites you to a compatibility reading`,
  };
  return { title: title[invite.inviterLocale], description: INVITE_DESCRIPTION[invite.inviterLocale] };
}

/** The app's pages, each with the preview card that messengers show for its link. */
export function webPages({ db, now, publicUrl, settings }: Platform, web: WebBuild): Router {
  async function send(res: Response, card: Card): Promise<void> {
    const properties = {
      ...card,
      type: 'website',
      site_name: APP_CARD.title,
      image: `${publicUrl}/preview.png`,
    };
    const tags = Object.entries(properties).map(
      ([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}">`,
    );
    const page = await web.page();
    res.set('Cache-Control', 'no-cache').send(page.replace('</head>', () => `${tags.join('')}</head>`));
  }

  return express
    .Router()
    .use(web.files)
    .get('/join/:token', async (req, res) => {
      res.set('X-Robots-Tag', 'noindex');
      await send(res, inviteCard(await lookUpInvite(db, req.params.token, undefined, now())));
    })
    .get('/delete-data', (_req, res) => res.send(deletionPage(settings.SUPPORT_EMAIL)))
    .get('/', (_req, res) => send(res, APP_CARD))
    .get('/*path', (req, res, next) =>
      req.accepts('json', 'html') === 'html' ? send(res, APP_CARD) : next(),
    );
}

import { COSTS, routes } from '@dalmasil/contract';
import { tooFewRights } from '../consultations/terms';
import type { Api } from '../platform/api';
import type { Platform } from '../platform/platform';
import { forgetOldDecks, layDeck, pickCard } from './decks';

export function serveTarot(api: Api, platform: Platform): void {
  const { db, jobs, limits } = platform;
  const limitShuffles = limits.shared('decks', { times: 120, seconds: 3_600 });

  api.serve(routes.shuffleDeck, async ({ caller, body }) => {
    await limitShuffles(caller.id);
    const deck = await layDeck(platform, caller, body);
    // Nobody should draw three cards only to meet the store.
    const canPay = await db.one('select from users where id = $1 and rights >= $2', [caller.id, COSTS.tarot]);
    if (!deck.care && !canPay) throw tooFewRights(COSTS.tarot);
    return deck;
  });
  api.serve(routes.pickCard, ({ caller, params, body }) => pickCard(db, caller.id, params.id, body.slot));

  jobs.every(3_600, 'forget old decks', () => forgetOldDecks(platform));
}

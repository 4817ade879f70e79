import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { LIMITS, type ProfileInput, REWARDS, type User } from '@dalmasil/contract';
import { computeChart, computePillars, normalizeBirth } from '@dalmasil/saju';
import { fortuneOn } from '../../../server/src/fortune/fortune';
import { Refusal } from '../../../server/src/platform/problem';
import { type Handlers, pageOfNewest, type State, today } from './state';

export function accountHandlers(state: State) {
  function addUser(locale: User['locale'] = 'ko') {
    const user: User = {
      id: randomUUID(),
      authId: null,
      createdAt: new Date().toISOString(),
      rights: 0,
      lastCheckIn: null,
      inviteCode: randomBytes(4).toString('hex').toUpperCase(),
      locale,
      guestAllowance: { readings: LIMITS.guestReadings, questions: LIMITS.guestQuestions },
    };
    state.users.set(user.id, user);
    return user;
  }

  function tokensFor(user: User) {
    const token = randomUUID();
    state.tokens.set(token, user.id);
    return { accessToken: token, refreshToken: token, user };
  }

  const signIn: Handlers['signUp'] = ({ body: { email, code, inviteCode, locale }, user }) => {
    if (state.codes.get(email) !== code) throw new Refusal('wrong_code', 'Wrong code.');
    state.codes.delete(email);
    const everyone = [...state.users.values()];
    const guest = user?.authId === null ? user : undefined;
    let account = everyone.find(({ authId }) => authId === email);
    if (!account) {
      account = Object.assign(guest ?? addUser(locale), { authId: email, guestAllowance: null });
      const inviter = everyone.find((other) => other.inviteCode === inviteCode);
      if (inviter) state.move(inviter.id, REWARDS.invite, 'invite');
    } else if (guest) {
      for (const profile of state.profilesOf(guest)) profile.userId = account.id;
      for (const { session } of state.conversationsOf(guest)) if (!session.room) session.ownerId = account.id;
      state.users.delete(guest.id);
    }
    return tokensFor(account);
  };

  function saveProfile(user: User, id: string, input: ProfileInput) {
    const pillars = computePillars(input, today());
    if (input.isSelf) for (const other of state.profilesOf(user)) other.isSelf = false;
    const earlier = state.profiles.get(id) ?? { freeReadingLeft: true, readings: [] };
    state.profiles.set(id, { ...earlier, ...input, ...normalizeBirth(input), id, userId: user.id, pillars });
    return state.profiles.get(id);
  }

  const switchedOff = () => {
    throw new Refusal('not_found', 'Ads and purchases are off.');
  };

  return {
    createGuest: ({ body }) => tokensFor(addUser(body.locale)),
    requestCode: ({ body }) => state.codes.set(body.email, String(randomInt(100_000, 1_000_000))),
    signUp: signIn,
    logIn: signIn,
    refresh({ body }) {
      const user = state.users.get(state.tokens.get(body.refreshToken) ?? '');
      if (!user) throw new Refusal('unauthorized', 'Unknown token.');
      return tokensFor(user);
    },
    logOut: ({ body }) => state.tokens.delete(body.refreshToken),
    getMe: ({ user }) => user,
    updateMe: ({ user, body }) => Object.assign(user, body),
    deleteMe: ({ user }) => state.users.delete(user.id),

    computePillars: ({ body }) => computePillars(body, today()),
    listProfiles: ({ user }) => ({ items: state.profilesOf(user), next: null }),
    createProfile: ({ user, body }) => saveProfile(user, body.id ?? randomUUID(), body),
    updateProfile: ({ user, params, body }) => saveProfile(user, state.profile(user, params.id).id, body),
    deleteProfile: ({ user, params }) => state.profiles.delete(state.profile(user, params.id).id),
    getFortune({ user, query }) {
      const fortune = fortuneOn(computeChart(state.profile(user, query.profileId), today()), query, today());
      return {
        ...fortune,
        userId: user.id,
        profileId: query.profileId,
        advice: fortune.guidance[user.locale],
      };
    },

    checkIn({ user }) {
      if (user.lastCheckIn === today()) throw new Refusal('already_checked_in', 'Already checked in.');
      user.lastCheckIn = today();
      state.move(user.id, REWARDS.checkin, 'checkin', today());
      return { rights: user.rights };
    },
    getEarnings: ({ user }) => ({
      rights: user.rights,
      today: today(),
      checkIns: user.lastCheckIn ? [user.lastCheckIn] : [],
      adsLeft: LIMITS.adsPerDay,
      invitesLeft: LIMITS.invitesPerMonth,
    }),
    listLedger: ({ user, query }) =>
      pageOfNewest(
        state.ledger.filter(({ userId }) => userId === user.id),
        query,
      ),
    confirmAd: switchedOff,
    redeemPurchase: switchedOff,
  } satisfies Partial<Handlers>;
}

import { type RouteInput, routes, type Tokens, type User } from '@dalmasil/contract';
import { makeAutoObservable, observableStruct, reaction } from 'mobx';
import type { ApiClient } from '../services/api/ApiClient';
import type { Cache } from '../services/cache/Cache';
import type { Vault } from '../services/Vault';
import type { PreferencesStore } from './PreferencesStore';

type Proof = Omit<RouteInput<typeof routes.signUp>['body'], 'locale'>;

type SignInPrompt = 'signUp' | 'expired';

/** Whether what one user had on this device now belongs to the next. */
export function mergedInto(former: User | null, user: User | null): boolean {
  return former?.authId === null && user?.authId != null;
}

export class AccountStore {
  user: User | null = null;
  /** Why the user is being asked to sign in, while they are. */
  prompt: SignInPrompt | null = null;
  /** Rises with each change, so that a slow answer never replaces a newer one. */
  private turn = 0;
  private signingIn = false;

  constructor(
    private readonly api: ApiClient,
    private readonly vault: Vault,
    private readonly cache: Cache,
    private readonly preferences: PreferencesStore,
  ) {
    makeAutoObservable<this, 'turn' | 'signingIn'>(
      this,
      { user: observableStruct, turn: false, signingIn: false },
      { autoBind: true },
    );
    reaction(() => preferences.locale, this.refresh);
  }

  get userId(): string | null {
    return this.user?.id ?? null;
  }

  get isMember(): boolean {
    return this.user?.authId != null;
  }

  get rights(): number {
    return this.user?.rights ?? 0;
  }

  /** Takes up whoever the vault holds, which another tab may have changed. */
  async restore(): Promise<void> {
    const { user: held } = this;
    const [credentials, user] = await Promise.all([this.vault.read('credentials'), this.vault.read('user')]);
    const restored = credentials && user;
    if (this.user === held && (!held || held.id !== restored?.id)) void this.switchTo(restored);
  }

  /** Starts a guest, unless somebody is signed in. */
  async ensureUser(): Promise<void> {
    if (!this.user) await this.restore().catch(() => null);
    if (this.user) return;
    await this.enter(await this.api.call(routes.createGuest, { body: { locale: this.preferences.locale } }));
  }

  async requestCode(email: string): Promise<void> {
    await this.api.call(routes.requestCode, { body: { email, locale: this.preferences.locale } });
  }

  /** Signs in or up. A guest's data comes along. */
  async signIn(proof: Proof): Promise<void> {
    this.signingIn = true;
    await this.api
      .call(routes.signUp, { body: { ...proof, locale: this.preferences.locale } })
      .then(this.enter)
      .finally(() => (this.signingIn = false));
    this.preferences.update({ inviteCode: '' });
  }

  /** Clears the phone even when the server can't be told. */
  async signOut(): Promise<void> {
    const credentials = await this.vault.read('credentials');
    await this.leave();
    if (!credentials) return;
    this.api.call(routes.logOut, { body: { refreshToken: credentials.refreshToken } }).catch(() => null);
  }

  async deleteData(): Promise<void> {
    await this.api.call(routes.deleteMe);
    await this.leave();
  }

  expire(): void {
    // A guest's tokens end as they sign in, and that news can overtake the new ones.
    if (!this.user || this.signingIn) return;
    this.prompt = 'expired';
    void this.leave();
  }

  setPrompt(prompt: SignInPrompt | null): void {
    this.prompt = prompt;
  }

  /** Reads the balance and allowance again, and has the tellers follow the app's language. Never rejects. */
  async refresh(): Promise<void> {
    if (!this.user) return;
    const turn = ++this.turn;
    const { locale } = this.preferences;
    const request =
      this.user.locale === locale
        ? this.api.call(routes.getMe)
        : this.api.call(routes.updateMe, { body: { locale } });
    const user = await request.catch(() => null);
    if (user && turn === this.turn) await this.hold(user);
  }

  /** Takes the balance from an answer that carries it. */
  setRights(rights: number): void {
    if (this.user) void this.hold({ ...this.user, rights });
  }

  private async enter({ user, ...credentials }: Tokens): Promise<void> {
    await this.vault.write('credentials', credentials);
    this.setPrompt(null);
    await this.hold(user);
  }

  private async hold(user: User): Promise<void> {
    this.turn++;
    if (user.id === this.userId) this.user = user;
    else void this.switchTo(user);
    await this.vault.write('user', user);
  }

  private async leave(): Promise<void> {
    await Promise.all([this.switchTo(null), this.vault.erase('credentials'), this.vault.erase('user')]);
  }

  /** Resolves once the cache has changed hands. */
  private switchTo(user: User | null): Promise<void> {
    const former = this.user;
    this.turn++;
    this.user = user;
    if (former && !user) this.preferences.update({ consented: false });
    return this.cache.assignTo(this.userId, mergedInto(former, user) ? former?.id : undefined);
  }
}

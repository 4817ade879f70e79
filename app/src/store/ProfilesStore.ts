import { type Profile, type ProfileInput, routes } from '@dalmasil/contract';
import { reaction } from 'mobx';
import type { ApiClient } from '../services/api/ApiClient';
import type { Cache } from '../services/cache/Cache';
import type { AccountStore } from './AccountStore';
import { RequestIds } from './RequestIds';
import { Resource } from './Resource';

export class ProfilesStore {
  readonly list: Resource<Profile[]>;
  private readonly requestIds = new RequestIds();

  constructor(
    private readonly api: ApiClient,
    cache: Cache,
    private readonly account: AccountStore,
  ) {
    this.list = new Resource(
      cache.shelf('profiles'),
      'all',
      async () => (await api.call(routes.listProfiles)).items,
    );
    reaction(() => account.userId, this.list.reset);
    // An id that one account may have used is refused to the next.
    reaction(
      () => account.userId === null,
      () => this.requestIds.forget(),
    );
  }

  get all(): Profile[] {
    return this.list.value ?? [];
  }

  /** The user's own profile, or else their first. */
  get main(): Profile | undefined {
    return this.all.find((profile) => profile.isSelf) ?? this.all[0];
  }

  byId(id: string | undefined): Profile | undefined {
    return this.all.find((profile) => profile.id === id);
  }

  /** Someone who is signed out becomes a guest by saving their first profile. */
  async create(input: ProfileInput): Promise<Profile> {
    await this.account.ensureUser();
    const profile = await this.requestIds.send(input, (body) =>
      this.api.call(routes.createProfile, { body }),
    );
    this.show([...this.all.filter(({ id }) => id !== profile.id), profile]);
    return profile;
  }

  async update(id: string, body: ProfileInput): Promise<Profile> {
    const updated = await this.api.call(routes.updateProfile, { params: { id }, body });
    this.show(this.all.map((profile) => (profile.id === id ? updated : profile)));
    return updated;
  }

  async remove(id: string): Promise<void> {
    await this.api.call(routes.deleteProfile, { params: { id } });
    this.show(this.all.filter((profile) => profile.id !== id));
  }

  /** Shows a change at once, then reads what it did to the others: only one profile is the user's own. */
  private show(profiles: Profile[]): void {
    this.list.set(profiles);
    void this.list.load();
  }
}

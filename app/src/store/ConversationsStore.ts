import { type ReportReason, type RouteInput, routes, type Session, type TellerId } from '@dalmasil/contract';
import { reaction } from 'mobx';
import type { ApiClient } from '../services/api/ApiClient';
import { isApiError } from '../services/api/ApiError';
import type { Cache } from '../services/cache/Cache';
import { type AccountStore, mergedInto } from './AccountStore';
import type { ConnectivityStore } from './ConnectivityStore';
import { Conversation, type ConversationContext } from './conversation/Conversation';
import { missingSessions } from './missingSessions';
import type { ProfilesStore } from './ProfilesStore';
import { RequestIds } from './RequestIds';

type WithOptionalId<Body> = Body extends unknown ? Omit<Body, 'id'> & { id?: string } : never;
type ReadingRequest = WithOptionalId<RouteInput<typeof routes.createSession>['body']>;

/** Starts and deletes sessions, and keeps one live model for each that has been opened. */
export class ConversationsStore {
  private readonly live = new Map<string, Conversation>();
  private readonly requestIds: RequestIds;
  private readonly context: ConversationContext;

  constructor(
    private readonly api: ApiClient,
    cache: Cache,
    private readonly account: AccountStore,
    connectivity: ConnectivityStore,
    private readonly profiles: ProfilesStore,
  ) {
    this.requestIds = new RequestIds(cache.shelf('requests'));
    this.context = {
      api,
      account,
      connectivity,
      snapshots: cache.shelf('conversations'),
      roomRevisions: cache.shelf('roomRevisions'),
      unsent: cache.shelf('unsent'),
    };
    reaction(
      () => account.user,
      (user, former) => {
        if (user?.id === former?.id) return;
        if (mergedInto(former, user)) this.carryOver();
        else this.clear();
      },
    );
  }

  get(id: string): Conversation {
    const conversation = this.live.get(id) ?? new Conversation(id, this.context);
    this.live.set(id, conversation);
    return conversation;
  }

  /** Pays for a reading. Sending the same request again after a failure never pays twice. */
  async start(request: ReadingRequest): Promise<Session> {
    return this.adopt(
      await this.requestIds.send(request, (body) => this.api.call(routes.createSession, { body })),
    );
  }

  async createRoom(request: { tellerId: TellerId; profileId: string }): Promise<Session> {
    const session = await this.requestIds.send(request, async (body) => {
      const { id } = await this.api.call(routes.createRoom, { body });
      return this.api.call(routes.getSession, { params: { id } });
    });
    return this.adopt(session);
  }

  async joinRoom(token: string, profileId: string): Promise<Session> {
    return this.adopt(await this.api.call(routes.joinRoom, { params: { token }, body: { profileId } }));
  }

  async limitPartner(id: string, partnerQuestionLimit: number): Promise<void> {
    const session = await this.api.call(routes.updateRoom, {
      params: { id },
      body: { partnerQuestionLimit },
    });
    this.get(id).setSession(session);
  }

  async report(id: string, messageId: string, reason: ReportReason): Promise<void> {
    await this.api.call(routes.reportMessage, { params: { id }, body: { messageId, reason } });
  }

  /** Takes in a session that a request has just made or changed, so that its screen shows it at once. */
  adopt(session: Session): Session {
    if (this.live.get(session.id)?.gone) this.live.delete(session.id);
    this.get(session.id).setSession(session);
    this.refreshOwner();
    return session;
  }

  /** Deletes a session. A room's partner leaves it. */
  async remove(id: string): Promise<void> {
    try {
      await this.api.call(routes.deleteSession, { params: { id } });
    } catch (error) {
      if (!isApiError(error, 'not_found')) throw error;
    }
    this.get(id).discard();
    this.refreshOwner();
  }

  /** Drops from the cache what was deleted elsewhere. Never rejects: the next catch-up tries again. */
  async prune(): Promise<void> {
    await Promise.allSettled([this.dropDeleted(), this.dropErasedRooms()]);
  }

  private async dropDeleted(): Promise<void> {
    const cached = await this.context.snapshots.ids();
    for (const id of await missingSessions(this.api, cached)) this.get(id).discard();
  }

  /** A partner who has deleted their data must not stay readable in a room that is never reopened. */
  private async dropErasedRooms(): Promise<void> {
    const { snapshots, roomRevisions } = this.context;
    for (const id of await roomRevisions.ids()) {
      const session = await this.api.call(routes.getSession, { params: { id } }).catch(() => null);
      if (!session || session.erasedRevision <= ((await roomRevisions.get(id)) ?? 0)) continue;
      this.live.get(id)?.setSession(session);
      await Promise.all([snapshots.remove(id), roomRevisions.remove(id)]);
    }
  }

  /** A session's coming or going moves the balance, and a profile's list of readings. */
  private refreshOwner(): void {
    void this.account.refresh();
    void this.profiles.list.load();
  }

  /** A guest's open conversations, and what was typed in them, follow them into their account. */
  private carryOver(): void {
    for (const [id, conversation] of this.live) {
      if (conversation.gone) this.live.delete(id);
      else conversation.reload();
    }
  }

  private clear(): void {
    for (const conversation of this.live.values()) conversation.discard();
    this.live.clear();
  }
}

import { newId } from '../helpers/newId';
import type { Shelf } from '../services/cache/Cache';

/** Any later than this after a restart, the same request is a new purchase. */
const REMEMBERED_MS = 60 * 60_000;

interface Sent {
  key: string;
  id: string;
  at: number;
}

/** Gives a request the same id each time until it succeeds, so that trying again never pays twice. */
export class RequestIds {
  private readonly unanswered = new Map<string, string>();

  /** With a shelf, the last request keeps its id through a reload or a restart. */
  constructor(private readonly shelf?: Shelf<Sent>) {}

  async send<Request extends object, Answer>(
    request: Request,
    post: (body: Request & { id: string }) => Promise<Answer>,
  ): Promise<Answer> {
    const key = JSON.stringify(request);
    const remembered = await this.recall(key);
    const id = this.unanswered.get(key) ?? remembered ?? newId();
    this.unanswered.set(key, id);
    await this.shelf?.set('last', { key, id, at: Date.now() });
    const answer = await post({ id, ...request });
    this.unanswered.delete(key);
    void this.shelf?.remove('last');
    return answer;
  }

  forget(): void {
    this.unanswered.clear();
  }

  private async recall(key: string): Promise<string | undefined> {
    const last = await this.shelf?.get('last');
    return last?.key === key && Date.now() - last.at < REMEMBERED_MS ? last.id : undefined;
  }
}

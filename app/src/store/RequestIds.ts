import { newId } from '../helpers/newId';

/** Gives a request the same id each time until it succeeds, so that trying again never pays twice. */
export class RequestIds {
  private readonly unanswered = new Map<string, string>();

  async send<Request extends object, Answer>(
    request: Request,
    post: (body: Request & { id: string }) => Promise<Answer>,
  ): Promise<Answer> {
    const key = JSON.stringify(request);
    const id = this.unanswered.get(key) ?? newId();
    this.unanswered.set(key, id);
    const answer = await post({ id, ...request });
    this.unanswered.delete(key);
    return answer;
  }
}

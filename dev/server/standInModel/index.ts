import { type ChatServer, startChatServer } from './chatServer';
import { composeReply } from './composeReply';

/** About the pace of a hosted model. */
const WORD_MS = 30;

/** Stands in for a model in development. It knows only its prompt, and retells the facts that it finds there. */
export function startStandInModel(wordMs = WORD_MS): Promise<ChatServer> {
  return startChatServer(composeReply, wordMs);
}

export { ConversationFallback } from './ConversationFallback';
export { HelpLines } from './HelpLines';
export { Markdown } from './Markdown';
export { ReadingCard } from './ReadingCard';

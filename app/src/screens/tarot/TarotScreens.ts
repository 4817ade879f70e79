// One chunk for both: Metro would load the deck at start-up if two chunks shared it.
export { TarotResultScreen } from './TarotResultScreen';
export { TarotScreen } from './TarotScreen';

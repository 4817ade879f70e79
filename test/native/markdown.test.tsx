import { render, screen } from '@testing-library/react-native';
import { Markdown } from '../../app/src/components/chat/Markdown';
import { screenFaults } from './screenFaults';

const REPLY = [
  '## Spring',
  'Rest.  \nThen **walk  \non**, *slowly*.\\\n`Smile`.',
  '3. Tidy\n   - the desk\n4. Write',
  '> Wait.\n---',
  '| when | what |\n| - | - |\n| May | |',
].join('\n\n');

test('no point of a streaming reply leaves a string outside a text, which crashes a phone', () => {
  const warn = jest.spyOn(console, 'warn');
  render(<Markdown text="" />);
  for (let length = 1; length <= REPLY.length; length++) {
    screen.rerender(<Markdown streaming text={REPLY.slice(0, length)} />);
    expect(screenFaults()).toEqual([]);
  }
  expect(screen.root).toHaveTextContent(
    'SpringRest.Then walk on, slowly.Smile.3.Tidy•the desk4.WriteWait.whenwhatMay',
  );
  expect(warn).not.toHaveBeenCalled();
});

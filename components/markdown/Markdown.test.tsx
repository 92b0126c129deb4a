import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import fc from 'fast-check';

import { PictureSourceContext } from '@/components/ui';
import { face } from '@/constants/type';

import { Markdown } from './Markdown';

const mockOpen = jest.fn();
jest.mock('@/hooks/useOpen', () => ({ useOpen: () => mockOpen }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const pictures = { peek: jest.fn(() => 'file:///kept.png'), load: jest.fn(), discard: jest.fn() };

const show = (text, setting = 'lore') =>
  render(
    <PictureSourceContext value={pictures}>
      <Markdown text={text} setting={setting} />
    </PictureSourceContext>,
  );

beforeEach(() => jest.clearAllMocks());

it.each([
  ['word', 'lore', face.lore],
  ['*a **word** b*', 'lore', face.loreBoldItalic],
  ['**a *word* b**', 'guidance', face.boldItalic],
  ['> word', 'lore', face.loreItalic],
  ['> a *word*', 'lore', face.lore],
  ['> a **word**', 'lore', face.loreBoldItalic],
  ['## a *word*', 'lore', face.loreBoldItalic],
  ['*a\\\nb **word***', 'lore', face.loreBoldItalic],
  ['*a ![b](b.png) **word***', 'lore', face.loreBoldItalic],
  ['| word |\n| - |\n| b |', 'guidance', face.bold],
])('sets the word of %j as %s in %s', (text, setting, fontFamily) => {
  show(text, setting);
  expect(screen.getByText('word')).toHaveStyle({ fontFamily });
});

it('leaves HTML as text', () => {
  show('<script>run()</script> <img src="a.png">');
  expect(screen.getByText('<script>run()</script> <img src="a.png">')).toBeOnTheScreen();
});

it('numbers a list from its first number', () => {
  show('3. three\n4. four');
  expect(screen.getByText('4.')).toBeOnTheScreen();
});

it('loads pictures from the content host alone', () => {
  show('![Near](near.png) ![Far](https://example.org/far.png)');
  expect(pictures.peek).toHaveBeenCalled();
  for (const [address] of pictures.peek.mock.calls) {
    expect(address).toEqual({ imageKey: 'near.png' });
  }
  expect(screen.getByText('Far')).toBeOnTheScreen();
});

it('opens its own paths in the app and https in the browser, and no other link', () => {
  show('[sword](/entry/sword) [wiki](https://example.org) [call](tel:1) [run](javascript:run())');
  expect(screen.getByText('sword wiki call run')).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();
  screen.getAllByRole('link').forEach((link) => fireEvent.press(link));
  expect(mockOpen.mock.calls).toEqual([[{ name: 'Entry', params: { id: 'sword' } }]]);
  expect(jest.mocked(openURL).mock.calls).toEqual([['https://example.org']]);
});

it('draws any text with no weight, no words outside a Text and no warning', () => {
  const complaints = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
  const spans = [
    'a',
    ' ',
    '*',
    '**',
    '~~',
    '`',
    '[',
    '](/map)',
    '![a](a.png)',
    '<b>',
    '&amp;',
    '\\\n',
  ];
  const blocks = [
    '\n',
    '\n\n',
    '\n# ',
    '\n> ',
    '\n- ',
    '\n1. ',
    '\n    ',
    '\n```\n',
    '\n---\n',
    '\n\n|a||\n|-|-:|\n|',
  ];
  const check = (node, insideText = false) => {
    if (typeof node === 'string') return expect(insideText).toBe(true);
    if (insideText) expect(node.type).toBe('Text');
    node.children?.forEach((child) => check(child, node.type === 'Text'));
    if (!node.props['aria-hidden']) {
      expect(JSON.stringify([node.props.style])).not.toMatch(/fontWeight|fontStyle/);
    }
  };
  const texts = fc.array(fc.constantFrom(...spans, ...blocks), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(texts, (parts) => {
      check(show(parts.join('')).toJSON());
      screen.unmount();
    }),
    { seed: 7, numRuns: 200 },
  );
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});

import once from 'lodash/once';
import MarkdownIt, { type StateCore, type Token } from 'markdown-it';

import { parseLink } from './links';
import type { Destination } from './routes';

/** The picture on the content host that a source names: `images/KEY` or `KEY`, and nothing else. */
export function imageKeyOf(source: string): string | undefined {
  if (/^[a-z][a-z\d+.-]*:/i.test(source)) return undefined;
  try {
    const key = decodeURIComponent(source.replace(/^(\.\/)?(images\/)?/, ''));
    return key.split(/[/\\]/).some((part) => /^\.{0,2}$/.test(part)) ? undefined : key;
  } catch {
    // A broken percent escape.
    return undefined;
  }
}

/** One of the app's screens, an https address, or nothing for a link that stays plain text. */
export function linkTarget(href: string): Destination | string | undefined {
  return /^https:\/\/[^/]/i.test(href) ? href : parseLink(href);
}

const wordsOf = (tokens: Token[] | null) => (tokens ?? []).map(({ content }) => content).join('');

/**
 * Leaves a line as runs of text with pictures between them. The renderer ends a run at a hard
 * break or a picture, and inside emphasis or a link that would tear the span in two.
 */
function intoRuns(tokens: Token[], state: StateCore): Token[] {
  const text = (content: string) => Object.assign(new state.Token('text', '', 0), { content });
  const waiting: Token[] = [];
  let depth = 0;
  return tokens.flatMap((token) => {
    if (token.type === 'softbreak') return text(' ');
    if (token.type === 'hardbreak') return text('\n');
    if (token.type === 'image') {
      const hosted = imageKeyOf(token.attrGet('src') ?? '') !== undefined;
      if (hosted && depth === 0) return token;
      if (hosted) waiting.push(token);
      return text(wordsOf(token.children));
    }
    depth += token.nesting;
    return depth === 0 ? [token, ...waiting.splice(0)] : token;
  });
}

/** CommonMark with tables and strikethrough. HTML stays text. */
export const markdownParser = once(() => {
  const parser = new MarkdownIt({ html: false });
  // `linkTarget` decides. A link refused here would show its brackets and address.
  parser.validateLink = () => true;
  parser.core.ruler.push('runs', (state) => {
    for (const block of state.tokens) block.children &&= intoRuns(block.children, state);
  });
  return parser;
});

const CLOSED = /[.,:;!?…。！？]["'”’»)]?$/;

/** The words that a reader sees, on one line. A dot parts headings, items and cells. */
export function plainText(markdown: string): string {
  const blocks = markdownParser()
    .parse(markdown, {})
    .map(({ children, content }) =>
      (children ? wordsOf(children.filter(({ type }) => type !== 'image')) : content).trim(),
    )
    .filter(Boolean);
  return blocks
    .map((words, at) =>
      at === blocks.length - 1 || CLOSED.test(words.slice(-2)) ? words : `${words} ·`,
    )
    .join(' ')
    .replace(/\s{2,}|[^\S ]/g, ' ');
}

/** The pictures that drawing this text asks for. */
export function imageKeysIn(markdown: string): string[] {
  if (!markdown.includes('![')) return [];
  return markdownParser()
    .parse(markdown, {})
    .flatMap(({ children }) => children ?? [])
    .flatMap((token) => (token.type === 'image' && imageKeyOf(token.attrGet('src') ?? '')) || []);
}

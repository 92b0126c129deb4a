import { Fragment, type ComponentType, type ReactNode } from 'react';
import MarkdownDisplay, {
  AstRenderer,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { markdownParser } from '@/lib/markdown';

import { CodeBlock, Figure, Flow, Heading, List, ListItem, Quote, Rule } from './Blocks';
import { Code, Emphasis, Link, Struck, Words } from './Spans';
import { Table, TableCell, TableRow } from './Table';
import { SETTINGS, VoiceContext, type Setting } from './voice';

function drawnAs(Element: ComponentType<{ children: ReactNode }>): RenderFunction {
  return function draw({ key }, children) {
    return <Element key={key}>{children}</Element>;
  };
}

const heading: RenderFunction = ({ key, type }, children) => (
  <Heading key={key} level={Number(type.slice(-1))}>
    {children}
  </Heading>
);

const cell: RenderFunction = (node, children) => (
  <TableCell key={node.key} node={node}>
    {children}
  </TableCell>
);

const codeBlock: RenderFunction = ({ key, content }) => <CodeBlock key={key} code={content} />;

// Every rule is ours, as the library's set `fontWeight` and load pictures from any host.
const rules: RenderRules = {
  body: drawnAs(Flow),
  paragraph: drawnAs(Fragment),
  textgroup: drawnAs(Words),
  text: ({ content }) => content,
  // What is left of an empty cell or heading.
  inline: () => null,
  em: drawnAs(Emphasis),
  strong: ({ key }, children) => (
    <Emphasis key={key} strong>
      {children}
    </Emphasis>
  ),
  s: drawnAs(Struck),
  code_inline: ({ key, content }) => <Code key={key}>{content}</Code>,
  link: ({ key, attributes }, children) => (
    <Link key={key} href={attributes.href}>
      {children}
    </Link>
  ),
  image: ({ key, attributes }) => <Figure key={key} {...attributes} />,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  blockquote: drawnAs(Quote),
  hr: ({ key }) => <Rule key={key} />,
  code_block: codeBlock,
  fence: codeBlock,
  bullet_list: drawnAs(List),
  ordered_list: drawnAs(List),
  list_item: ({ key, index }, children, [list]) => (
    <ListItem
      key={key}
      mark={list?.type === 'ordered_list' ? `${(list.attributes.start ?? 1) + index}.` : '•'}
    >
      {children}
    </ListItem>
  ),
  table: (node, children) => (
    <Table key={node.key} node={node}>
      {children}
    </Table>
  ),
  thead: drawnAs(Fragment),
  tbody: drawnAs(Fragment),
  tr: ({ key }, children, [section]) => (
    <TableRow key={key} head={section?.type === 'thead'}>
      {children}
    </TableRow>
  ),
  th: cell,
  td: cell,
};

const renderer = new AstRenderer(rules, {});

/** The body of a note, or the details of a quest or an objective. */
export function Markdown({ text, setting }: { text: string; setting: Setting }) {
  return (
    <VoiceContext value={{ setting: SETTINGS[setting] }}>
      <MarkdownDisplay renderer={renderer} markdownit={markdownParser()}>
        {text}
      </MarkdownDisplay>
    </VoiceContext>
  );
}

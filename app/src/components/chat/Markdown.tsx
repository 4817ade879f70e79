import cjkFriendly from 'markdown-it-cjk-friendly';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MarkdownDisplay, { type ASTNode, AstRenderer, MarkdownIt } from 'react-native-markdown-display';
import { makeStyles, spacing } from '../../constants/theme';
import { Text } from '../ui';
import { markdownBlocks } from './markdownBlocks';

/** Links, images and HTML are left out, so nothing that a model writes can load or open anything. */
const SYNTAX = ['heading', 'list', 'blockquote', 'table', 'hr', 'emphasis', 'backticks', 'newline', 'escape'];

type Parser = ReturnType<typeof MarkdownIt>;
let sharedParser: Parser | undefined;

/** Made at first use: together with loading the library, it would make one long task. */
function parser(): Parser {
  return (sharedParser ??= MarkdownIt('zero').enable(SYNTAX).use(cjkFriendly));
}

const HEADINGS = ['heading1', 'heading2', 'heading3', 'heading4', 'heading5', 'heading6'];
const BOLD = ['strong', 'th', ...HEADINGS];
const STACKS = ['body', 'paragraph', 'bullet_list', 'ordered_list', 'thead', 'tbody', ...HEADINGS];
const BOXES = ['blockquote', 'hr', 'table', 'tr', 'th', 'td'] as const;
type BoxType = (typeof BOXES)[number];

function Box({ type, children }: { type: BoxType; children: ReactNode }): ReactElement {
  return <View style={useBoxStyles()[type]}>{children}</View>;
}

// Elements are keyed by their place. The library's keys change with every word, which would mount them anew.

function stack({ index, type }: ASTNode, children: ReactNode[]): ReactElement {
  if (children.length === 1) return <Fragment key={index}>{children}</Fragment>;
  return (
    <View key={index} style={type !== 'paragraph' && styles.stack}>
      {children}
    </View>
  );
}

function box({ index, type }: ASTNode, children: ReactNode[]): ReactElement {
  return (
    <Box key={index} type={type as BoxType}>
      {children}
    </Box>
  );
}

function words(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactElement {
  const bold = [node, ...parents].some(({ type }) => BOLD.includes(type));
  return (
    <Text key={node.index} variant={bold ? 'strong' : 'body'} style={styles.line}>
      {children}
    </Text>
  );
}

function listItem({ index, markup }: ASTNode, children: ReactNode[], [list]: ASTNode[]): ReactElement {
  return (
    <View key={index} style={styles.item}>
      <Text color="primary" style={[styles.line, styles.marker]}>
        {list.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + index}${markup}` : '•'}
      </Text>
      <View style={styles.itemBody}>{children}</View>
    </View>
  );
}

/** Without one of our own, the library would make a renderer and a style sheet for every block. */
const renderer = new AstRenderer(
  {
    ...Object.fromEntries(STACKS.map((type) => [type, stack])),
    ...Object.fromEntries(BOXES.map((type) => [type, box])),
    list_item: listItem,
    textgroup: words,
    strong: words,
    em: words,
    text: (node) => node.content,
    code_inline: (node) => node.content,
    softbreak: () => '\n',
    // The library mostly puts this between two runs of text, where a bare string would crash a phone.
    hardbreak: (_node, _children, parents) => parents.some(({ type }) => type === 'textgroup') && '\n',
    // An empty heading or cell.
    inline: () => null,
  },
  {},
);

interface MarkdownProps {
  text: string;
  streaming?: boolean;
}

/** The library parses all that it is given on every change, so it is given one block at a time. */
export function Markdown({ text, streaming = false }: MarkdownProps): ReactElement {
  return (
    <View style={styles.blocks}>
      {markdownBlocks(text, streaming).map((source, index) => (
        <MarkdownDisplay key={index} markdownit={parser()} renderer={renderer}>
          {source}
        </MarkdownDisplay>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.gap },
  stack: { gap: spacing.xs },
  line: { lineHeight: 24 },
  item: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: 16, flexShrink: 0 },
  itemBody: { flexShrink: 1 },
});

const useBoxStyles = makeStyles(({ colors }) => {
  const cell = { flex: 1, padding: spacing.xs };
  return {
    blockquote: { borderLeftWidth: 3, borderColor: colors.strongTint, paddingLeft: spacing.gap },
    hr: { height: 1, backgroundColor: colors.border },
    table: { minWidth: 200 },
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
    th: cell,
    td: cell,
  };
});

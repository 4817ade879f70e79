import cjkFriendly from 'markdown-it-cjk-friendly';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import MarkdownDisplay, { type ASTNode, MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import { makeStyles } from '../../constants/theme';
import { Text } from '../ui';
import { markdownBlocks } from './markdownBlocks';

/** Links, images and HTML are left out, so nothing that a model writes can load or open anything. */
const parser = MarkdownIt('zero')
  .enable(['heading', 'list', 'blockquote', 'table', 'hr', 'emphasis', 'backticks', 'newline', 'escape'])
  .use(cjkFriendly);

function words(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactElement {
  const bold = [node, ...parents].some(({ type }) => /^(strong|heading\d|th)$/.test(type));
  return (
    <Text key={node.key} variant={bold ? 'strong' : 'body'} style={LINE}>
      {children}
    </Text>
  );
}

const LINE = { lineHeight: 24 };

const rules: RenderRules = {
  textgroup: words,
  strong: words,
  em: words,
  text: (node) => node.content,
  code_inline: (node) => node.content,
  softbreak: () => '\n',
  hardbreak: () => '\n',
};

const Block = memo(function Block({ source }: { source: string }): ReactElement {
  return (
    <MarkdownDisplay markdownit={parser} rules={rules} style={useStyles()} mergeStyle={false}>
      {source}
    </MarkdownDisplay>
  );
});

interface MarkdownProps {
  text: string;
  streaming?: boolean;
}

/** The library rebuilds all that it is given on every change, so it is given one block at a time. */
export function Markdown({ text, streaming = false }: MarkdownProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.blocks}>
      {markdownBlocks(text, streaming).map((source, index) => (
        <Block key={index} source={source} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, type }) => {
  const marker = { ...type.body, ...LINE, minWidth: 16, flexShrink: 0, color: colors.primary };
  const cell = { flex: 1, padding: spacing.xs };
  return {
    blocks: { gap: spacing.gap },
    body: { gap: spacing.xs },
    paragraph: {},
    bullet_list: { gap: spacing.xs },
    ordered_list: { gap: spacing.xs },
    list_item: { flexDirection: 'row', gap: spacing.xs },
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    bullet_list_content: { flexShrink: 1 },
    ordered_list_content: { flexShrink: 1 },
    blockquote: { borderLeftWidth: 3, borderColor: colors.strongTint, paddingLeft: spacing.gap },
    hr: { height: 1, backgroundColor: colors.border },
    table: { minWidth: 200 },
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
    th: cell,
    td: cell,
  };
});

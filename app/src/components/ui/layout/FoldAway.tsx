import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { Icon } from '../basics/Icon';
import { Card } from './Card';
import { ListRow } from './ListRow';

interface FoldAwayProps {
  title: string;
  summary?: string;
  /** Unfolds it whenever this turns true, as when a field inside has an error. */
  reveal?: boolean;
  children: ReactNode;
}

export function FoldAway({ title, summary, reveal = false, children }: FoldAwayProps): ReactElement {
  const [open, setOpen] = useState(reveal);
  const [revealed, setRevealed] = useState(reveal);
  if (reveal !== revealed) {
    setRevealed(reveal);
    if (reveal) setOpen(true);
  }

  return (
    <Card flush>
      <ListRow
        title={title}
        subtitle={summary}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        right={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
        style={styles.head}
      />
      {open && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { paddingVertical: spacing.page },
  body: { gap: spacing.page, padding: spacing.page, paddingTop: 0 },
});

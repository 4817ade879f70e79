import { countCharacters, LIMITS, type Session } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputKeyPressEvent, type TextStyle, View } from 'react-native';
import { IconButton, SegmentedControl, useLargeText } from '../../components/ui';
import { makeStyles, useTheme } from '../../constants/theme';
import type { Outbox } from '../../store/conversation/Outbox';
import { useStores } from '../../store/StoreProvider';
import { CostLine } from './CostLine';
import type { RoomView } from './roomView';
import { useAsking } from './useAsking';

/** A phone's field grows with its text by itself. */
const GROWING = Platform.OS === 'web' && ({ fieldSizing: 'content', wordBreak: 'keep-all' } as TextStyle);

/** The Enter that ends a Hangul syllable is not a request to send. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as KeyboardEvent;
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing;
}

interface ComposerProps {
  session: Session;
  room: RoomView | null;
  outbox: Outbox;
}

export const Composer = observer(function Composer({ session, room, outbox }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { online } = useStores().connectivity;
  const { ask, busy } = useAsking(session);
  const [audience, setAudience] = useState<'teller' | 'partner'>('teller');
  const aside = audience === 'partner';
  const teller = t(`tellers.${session.tellerId}.name`);
  const asideLabel = t(useLargeText() ? 'chat.room.shortAside' : 'chat.room.aside');
  const characters = countCharacters(outbox.draft);
  // Balances and allowances never grey this out: a call for help must reach the server.
  const sendable = online && !busy && characters > 0 && characters <= LIMITS.questionCharacters;

  function send(): void {
    if (sendable) ask(() => outbox.sendDraft(aside));
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    send();
  }

  function placeholder(): string {
    if (!online) return t('chat.input.offline');
    if (!room) return t('chat.input.placeholder');
    return t(aside ? 'chat.room.asidePlaceholder' : 'chat.room.placeholder');
  }

  return (
    <View style={styles.composer}>
      {room && (room.presence !== 'alone' || aside) && (
        <SegmentedControl
          label={t('chat.room.audience')}
          options={[
            { value: 'teller', label: t('chat.room.ask', { teller }) },
            { value: 'partner', label: asideLabel },
          ]}
          value={audience}
          onChange={setAudience}
        />
      )}
      <View style={styles.line}>
        <TextInput
          multiline
          aria-label={t('chat.input.label')}
          aria-invalid={characters > LIMITS.questionCharacters}
          value={outbox.draft}
          onChangeText={outbox.setDraft}
          onKeyPress={sendOnEnter}
          placeholder={placeholder()}
          placeholderTextColor={colors.quiet}
          cursorColor={colors.primary}
          keyboardAppearance={scheme === 'light' ? 'light' : 'dark'}
          maxFontSizeMultiplier={2}
          style={[styles.input, GROWING]}
        />
        <IconButton filled icon="arrow-up" label={t('chat.input.send')} disabled={!sendable} onPress={send} />
      </View>
      <CostLine teller={teller} room={room} aside={aside} characters={characters} />
    </View>
  );
});

const useStyles = makeStyles(({ colors, fonts, spacing, sizes }) => ({
  composer: { gap: 6, paddingHorizontal: spacing.gap, paddingTop: spacing.sm, paddingBottom: 6 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: 132,
    paddingHorizontal: spacing.page,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: sizes.touch / 2,
    backgroundColor: colors.input,
    outlineColor: colors.primary,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 22,
  },
}));

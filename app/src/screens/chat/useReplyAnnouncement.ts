import { reaction } from 'mobx';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { plainText } from '../../components/chat/markdownBlocks';
import { i18n } from '../../locales';
import type { Conversation } from '../../store/conversation/Conversation';

/** Has a phone's screen reader say each reply once it has ended. In a browser the `log` role does that. */
export function useReplyAnnouncement(conversation: Conversation): void {
  useEffect(
    () =>
      reaction(
        () => conversation.transcript.underWay.at(0),
        (_, ended) => {
          const failure = ended?.info.failure;
          if (failure) AccessibilityInfo.announceForAccessibility(i18n.t(`chat.failure.${failure}`));
          if (ended?.info.status === 'done')
            AccessibilityInfo.announceForAccessibility(plainText(ended.text));
        },
      ),
    [conversation],
  );
}

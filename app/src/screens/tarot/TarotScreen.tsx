import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HelpLines, Markdown } from '../../components/chat';
import { LeaveGuard } from '../../components/layouts/LeaveGuard';
import { Card, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { DrawStep } from './DrawStep';
import { QuestionStep } from './QuestionStep';
import { useTarotDraw } from './useTarotDraw';

export function TarotScreen({ route, navigation }: ScreenProps<'Tarot'>): ReactElement {
  const { t } = useTranslation();
  const { tellerId } = route.params;
  const form = useForm({ defaultValues: { question: '' } });
  const drawing = useTarotDraw(tellerId);
  const { deck } = drawing;

  // Going back from the cards returns to the question. Opening the reading is a reset, and goes through.
  usePreventRemove(deck !== null, ({ data: { action } }) =>
    action.type === 'RESET' ? navigation.dispatch(action) : drawing.putAway(),
  );

  if (!deck) {
    return (
      <>
        <QuestionStep tellerId={tellerId} form={form} drawing={drawing} />
        <LeaveGuard active={form.formState.isDirty} />
      </>
    );
  }
  if (!deck.care) return <DrawStep tellerId={tellerId} deck={deck} drawing={drawing} />;
  return (
    <Screen title={t('chat.care.from')}>
      <Card role="alert">
        <Markdown text={deck.care} />
        <HelpLines />
      </Card>
    </Screen>
  );
}

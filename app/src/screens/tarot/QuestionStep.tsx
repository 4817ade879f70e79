import { cleanText, COSTS, LIMITS, questionSchema, type TellerId } from '@dalmasil/contract';
import { spreadFor } from '@dalmasil/tarot';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BalanceButton } from '../../components/layouts/BalanceButton';
import { CardPicture } from '../../components/tarot/CardPicture';
import { Button, Chip, Screen, Text } from '../../components/ui';
import { TextField } from '../../components/ui/form/TextField';
import { spacing } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { useStores } from '../../store/StoreProvider';
import { TellerSays } from './TellerSays';
import type { TarotDrawing } from './useTarotDraw';

const [STAR, MOON, SUN] = [17, 18, 19].map((cardId) => ({ cardId, reversed: false }));

/** On a lower screen, or with larger text, the three cards would push the field or its examples out of sight. */
const ROOM_FOR_CARDS = 660;

interface QuestionStepProps {
  tellerId: TellerId;
  form: UseFormReturn<{ question: string }>;
  drawing: TarotDrawing;
}

export const QuestionStep = observer(function QuestionStep({
  tellerId,
  form,
  drawing,
}: QuestionStepProps): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const { online } = useStores().connectivity;
  const { height, fontScale } = useWindowDimensions();
  const question = cleanText(useWatch({ control: form.control, name: 'question' }));
  const spread = spreadFor(question);
  const places = spread.positions.map(({ name }) => localized(name)).join(' · ');

  function validate(typed: string): string | true {
    if (questionSchema.safeParse(typed).success) return true;
    return cleanText(typed)
      ? t('tarot.questionTooLong', { max: LIMITS.questionCharacters })
      : t('tarot.questionMissing');
  }

  return (
    <Screen
      ground="night"
      title={t('common.sessionTypes.tarot')}
      right={<BalanceButton compact />}
      footer={
        <>
          <Text variant="caption" color="quiet" align="center">
            {online ? t('tarot.costNote', { count: COSTS.tarot }) : t('tarot.offline')}
          </Text>
          <Button
            label={t('tarot.shuffle')}
            icon="shuffle"
            busy={drawing.busy}
            disabled={!online}
            onPress={form.handleSubmit(() => drawing.shuffle(question))}
          />
        </>
      }
    >
      {height >= ROOM_FOR_CARDS * fontScale && (
        <View style={styles.hand}>
          <CardPicture card={STAR} style={[styles.card, styles.leftCard]} />
          <CardPicture card={MOON} style={[styles.card, styles.middleCard]} />
          <CardPicture card={SUN} style={[styles.card, styles.rightCard]} />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="title" align="center">
        {t('tarot.heading')}
      </Text>
      <TellerSays tellerId={tellerId} line={t(`tarot.prompts.${tellerId}.welcome`)} />
      <TextField
        control={form.control}
        name="question"
        rules={{ validate }}
        label={t('tarot.question')}
        placeholder={t('tarot.placeholder')}
        hint={question ? `${localized(spread.name)}: ${places}` : t('tarot.spreadHint')}
        multiline
      />
      <View>
        <Text variant="label">{t('tarot.examplesTitle')}</Text>
        <View style={styles.examples}>
          {Object.values(t('tarot.examples', { returnObjects: true })).map((example) => (
            <Chip
              key={example}
              label={example}
              variant="outlined"
              onPress={() => form.setValue('question', example, { shouldValidate: true })}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  hand: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingBottom: spacing.lg,
  },
  card: { width: 84 },
  leftCard: { transform: [{ translateX: 12 }, { translateY: 12 }, { rotate: '-13deg' }] },
  middleCard: { zIndex: 1 },
  rightCard: { transform: [{ translateX: -12 }, { translateY: 12 }, { rotate: '13deg' }] },
  examples: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

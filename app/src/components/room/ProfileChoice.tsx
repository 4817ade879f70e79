import type { Profile } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { describeBirth } from '../birth/birthWords';
import { Card, Chip, Field } from '../ui';

interface ProfileChoiceProps {
  label: string;
  profiles: Profile[];
  chosen: Profile | undefined;
  onChoose: (id: string) => void;
  /** Adds a choice for somebody who has no profile. It is the chosen one while no profile is. */
  onSomeoneNew?: () => void;
}

export function ProfileChoice({
  label,
  profiles,
  chosen,
  onChoose,
  onSomeoneNew,
}: ProfileChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Field label={label} hint={chosen && describeBirth(chosen, t)}>
        <View role="radiogroup" aria-label={label} style={styles.choices}>
          {onSomeoneNew && (
            <Chip
              variant="outlined"
              icon="plus"
              label={t('compatibility.someoneNew')}
              selected={!chosen}
              onPress={onSomeoneNew}
            />
          )}
          {profiles.map(({ id, name }) => (
            <Chip
              key={id}
              variant="outlined"
              label={name}
              selected={id === chosen?.id}
              onPress={() => onChoose(id)}
            />
          ))}
        </View>
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

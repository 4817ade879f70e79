import { ELEMENT_NAMES, type TermId } from '@dalmasil/saju/terms';
import { ELEMENTS, type FourPillars } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { Text, Touchable } from '../ui';

interface ElementsBarProps {
  counts: FourPillars['elements'];
  onTerms?: (terms: TermId[]) => void;
}

/** The five elements, each as wide as its share. One that is missing keeps a dashed place. */
export function ElementsBar({ counts, onTerms }: ElementsBarProps): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const styles = useStyles();
  const { colors, elements } = useTheme();

  return (
    <View role="group" aria-label={t('saju.chart.elements')} style={styles.bar}>
      {ELEMENTS.map((element) => {
        const [count, name] = [counts[element], localized(ELEMENT_NAMES[element])];
        const { tile, text } = elements[element];
        const props = {
          'aria-label': t('saju.chart.elementCount', { element: name, count }),
          style: [styles.target, { flexGrow: count }],
          children: (
            <View style={[styles.segment, count > 0 ? { backgroundColor: tile } : styles.missing]}>
              <Text
                variant="label"
                align="center"
                style={[styles.words, { color: count > 0 ? text : colors.quiet }]}
              >
                {`${name} ${count}`}
              </Text>
            </View>
          ),
        };
        return onTerms ? (
          <Touchable key={element} onPress={() => onTerms([element, 'elements'])} {...props} />
        ) : (
          <View key={element} accessible role="img" {...props} />
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  target: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: 'center', paddingVertical: 2 },
  segment: { minHeight: 30, justifyContent: 'center', paddingHorizontal: 3, borderRadius: radius.sm },
  missing: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.quiet },
  words: { fontSize: 12 },
}));

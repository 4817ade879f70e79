import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GOLD } from '../../../constants/theme';
import type { Spot } from './Drawing';
import { unit } from './units';
import { Words } from './Words';

interface BandProps {
  top: number;
  height: number;
  row?: boolean;
  children: ReactNode;
}

/** A strip across the card, with its content centred. Its place is fixed, so long text moves nothing else. */
export function Band({ top, height, row, children }: BandProps): ReactElement {
  return (
    <View style={[styles.band, row && styles.row, { top: unit(top), height: unit(height) }]}>{children}</View>
  );
}

/** The number inside a score medallion. */
export function ScoreBand({ score, y, radius }: Spot & { score: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Band top={y - radius} height={radius * 1.9}>
      <Words variant="heading" size={radius * 0.85} color="primary">
        {score}
      </Words>
      <Words size={9} color="quiet" style={{ marginTop: unit(-radius / 8) }}>
        {t('share.outOf')}
      </Words>
    </Band>
  );
}

export function HeadlineBand({ children }: { children: string }): ReactElement {
  return (
    <Band top={244} height={66}>
      <Words variant="heading" size={22}>
        {children}
      </Words>
    </Band>
  );
}

export function FiguresBand({
  figures,
}: {
  figures: { name: string; value: string | number }[];
}): ReactElement {
  return (
    <Band top={318} height={44} row>
      {figures.map(({ name, value }, index) => (
        <View key={name} style={[styles.figure, index > 0 && styles.divided]}>
          <Words size={9.5} color="quiet">
            {name}
          </Words>
          <Words variant="label" size={typeof value === 'number' ? 17 : 13} color="primary">
            {value}
          </Words>
        </View>
      ))}
    </Band>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: unit(28), right: unit(28), justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: unit(76), gap: unit(2) },
  divided: { borderLeftWidth: unit(2 / 3), borderColor: `${GOLD}55` },
});

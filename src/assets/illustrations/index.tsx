import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {colors} from 'theme';
import {BowFigure, GuardFigure, KickFigure, NoSignalFigure, PodiumFigure} from './figures';

const FIGURES = {
  kick: KickFigure,
  guard: GuardFigure,
  bow: BowFigure,
  podium: PodiumFigure,
  noSignal: NoSignalFigure,
};

const WIDTH = 358;
const HEIGHT = 300;

export type IllustrationName = keyof typeof FIGURES;

/** A figure on the red disc. `size` is the height. */
export function Illustration({name, size}: {name: IllustrationName; size: number}): ReactElement {
  const Figure = FIGURES[name];
  return (
    <View aria-hidden>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width={(size * WIDTH) / HEIGHT} height={size}>
        <Circle cx={179} cy={150} r={132} fill={colors.accent} />
        <Circle
          cx={179}
          cy={150}
          r={146}
          fill="none"
          stroke={colors.accentSurface}
          strokeWidth={3}
        />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Figure />
        </G>
      </Svg>
    </View>
  );
}

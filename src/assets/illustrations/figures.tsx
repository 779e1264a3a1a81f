import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {colors} from 'theme';

function Stroke({d, width}: {d: string; width: number}): ReactElement {
  return <Path d={d} stroke={colors.text} strokeWidth={width} />;
}

/** A head with a ponytail, centred on `x` and `y`. */
function Head({x, y, angle = 0}: {x: number; y: number; angle?: number}): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Path d="M-15-10c-22-10-38 4-40 26-1 12-5 19-12 25 26 3 40-12 44-30z" fill={colors.gold} />
      <Circle r={22} fill={colors.text} />
    </G>
  );
}

function Belt({band, ends}: {band: string; ends: string}): ReactElement {
  return (
    <>
      <Path d={band} stroke={colors.background} strokeWidth={10} strokeLinecap="butt" />
      <Path d={ends} stroke={colors.background} strokeWidth={7} />
    </>
  );
}

export function KickFigure(): ReactElement {
  return (
    <>
      <Head x={99} y={82} />
      <Stroke d="M124 122l46 42" width={42} />
      <Stroke d="M176 158l62-46 66-54M168 170l-4 50-2 46" width={29} />
      <Stroke d="M306 58l-9-17M162 273h-24M128 108l36-14 26-26M114 128l-14 34-22-20" width={17} />
      <Belt band="M144 170l29-32" ends="M148 166l-20 30M148 166l-8 38" />
    </>
  );
}

export function GuardFigure(): ReactElement {
  return (
    <>
      <Head x={170} y={58} />
      <Stroke d="M170 106v56" width={42} />
      <Stroke d="M176 176l48 28 6 52M164 176l-26 42-36 36" width={29} />
      <Stroke d="M232 264h22M98 262h20M180 100l44 4 44-6M160 102l-36 28 24 14" width={17} />
      <Belt band="M148 160h44" ends="M178 162l-8 32M178 162l10 30" />
    </>
  );
}

export function BowFigure(): ReactElement {
  return (
    <>
      <Head x={232} y={82} angle={50} />
      <Stroke d="M194 112l-40 44" width={42} />
      <Stroke d="M150 166l4 50-2 42" width={33} />
      <Stroke d="M150 268h28M200 120l4 40-14 34" width={17} />
      <Belt band="M143 136l32 29" ends="M172 164l-2 32M172 164l8 26" />
    </>
  );
}

export function PodiumFigure(): ReactElement {
  return (
    <>
      <Path
        d="M116 256v-18h32v-20h62v26h32v12z"
        fill={colors.gold}
        stroke={colors.gold}
        strokeWidth={10}
      />
      <Head x={179} y={56} />
      <Stroke d="M179 102v34" width={40} />
      <Stroke d="M169 148l-6 52M189 148l6 52" width={24} />
      <Stroke d="M194 96l32-18 14-34M164 98l-30 22 20 16" width={16} />
      <Belt band="M158 140h42" ends="M179 142l-8 26M179 142l8 26" />
      <Circle cx={179} cy={110} r={11} fill={colors.gold} />
    </>
  );
}

export function NoSignalFigure(): ReactElement {
  return (
    <>
      <Head x={156} y={84} angle={-12} />
      <Stroke d="M158 130v48" width={42} />
      <Stroke d="M148 190l-8 68M168 190l14 68" width={27} />
      <Stroke d="M172 124l36-14 18-30M144 126l-28 26 20 18" width={17} />
      <Belt band="M136 178h44" ends="M164 180l-8 30M164 180l8 28" />
      <Path
        d="M222 44l18 3-6 34-18-3z"
        fill={colors.background}
        stroke={colors.background}
        strokeWidth={8}
      />
      <Path d="M256 52q8 12 2 26M272 40q15 22 4 48" stroke={colors.gold} strokeWidth={6} />
    </>
  );
}

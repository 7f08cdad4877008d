import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../../theme/palette';

export type ExportStep = 'request' | 'download' | 'open';

type StepPictureProps = { step: ExportStep };

const SIZE = 64;
const ROW_CENTRES = [20, 32, 44];

/** A form with three ticked rows. */
function FormPicture(): ReactNode {
  return (
    <>
      <Rect x={6} y={8} width={52} height={48} rx={8} fill={palette.page} />
      {ROW_CENTRES.map((y) => (
        <G key={y}>
          <Path d={`M15 ${y}h18`} stroke={palette.soft} strokeWidth={4} />
          <Path d={`M41 ${y}l3 3l6 -6`} />
        </G>
      ))}
    </>
  );
}

/** A zipped file with a download arrow. */
function ZipPicture(): ReactNode {
  return (
    <>
      <Path
        d="M16 6h21l13 13v33a6 6 0 0 1 -6 6h-28a6 6 0 0 1 -6 -6v-40a6 6 0 0 1 6 -6z"
        fill={palette.page}
      />
      <Path d="M37 6v9a4 4 0 0 0 4 4h9" />
      <Path d="M24 7v23M21 12h6M21 17h6M21 22h6M21 27h6" />
      <Rect x={20} y={31} width={8} height={13} rx={3} fill={palette.soft} />
      <Circle cx={49} cy={48} r={12} fill={palette.accent} stroke="none" />
      <Path d="M49 42v12M44 49l5 5l5 -5" stroke={palette.ink} />
    </>
  );
}

/** A phone that shows a list of accounts. */
function PhonePicture(): ReactNode {
  return (
    <>
      <Rect x={13} y={3} width={38} height={58} rx={8} fill={palette.page} />
      <Path d="M28 9h8" />
      {ROW_CENTRES.map((y) => (
        <G key={y}>
          <Circle cx={23} cy={y + 2} r={4} fill={palette.accent} stroke="none" />
          <Path d={`M32 ${y + 2}h11`} stroke={palette.soft} strokeWidth={4} />
        </G>
      ))}
    </>
  );
}

const PICTURES = { request: FormPicture, download: ZipPicture, open: PhonePicture };

export function StepPicture({ step }: StepPictureProps): ReactNode {
  const Picture = PICTURES[step];

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <G
          fill="none"
          stroke={palette.accentInk}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Picture />
        </G>
      </Svg>
    </View>
  );
}

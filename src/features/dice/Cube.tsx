import type { ReactNode } from 'react';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { INK, WHITE } from '../../ui/theme';
import type { Orientation } from './cubeGeometry';
import { createCubePaths, CUBE_VIEW_BOX, EDGE_RADIUS, type FacePaths } from './cubePaths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SHADED_FACE_COLOR = '#CAC1A9';
const RESULT_PIP_COLOR = '#CC2F3C';
const SIDE_PIP_FADE = 0.36;

function joinPaths(faces: FacePaths[], name: 'core' | 'outline' | 'pips'): string {
  'worklet';
  return faces.map((face) => face[name]).join('');
}

interface CubeProps {
  size: number;
  orientation: SharedValue<Orientation>;
  /** From 0 to 1: how much the top face's pips stand out from the others. */
  emphasis: SharedValue<number>;
}

/** Only `d` and `fillOpacity` animate: both pass to the native path without conversion. */
export function Cube({ size, orientation, emphasis }: CubeProps): ReactNode {
  const faces = useDerivedValue(() => createCubePaths(orientation.get()));
  const bodyProps = useAnimatedProps(() => ({ d: joinPaths(faces.get(), 'core') }));
  const shadeProps = useAnimatedProps(() => ({ d: joinPaths(faces.get(), 'outline') }));
  const pipProps = useAnimatedProps(() => ({
    d: joinPaths(faces.get(), 'pips'),
    fillOpacity: 1 - SIDE_PIP_FADE * emphasis.get(),
  }));
  const topPipProps = useAnimatedProps(() => ({
    d: faces.get()[0]?.pips,
    fillOpacity: emphasis.get(),
  }));

  return (
    <Svg width={size} height={size} viewBox={CUBE_VIEW_BOX}>
      <Defs>
        <RadialGradient id="dieEdge" gradientUnits="userSpaceOnUse" cx={-260} cy={-260} r={1300}>
          <Stop offset={0} stopColor="#FBF8F0" />
          <Stop offset={0.55} stopColor="#E6E0CF" />
          <Stop offset={1} stopColor="#B0A78E" />
        </RadialGradient>
      </Defs>
      <AnimatedPath
        animatedProps={bodyProps}
        fill="url(#dieEdge)"
        stroke="url(#dieEdge)"
        strokeWidth={2 * EDGE_RADIUS}
        strokeLinejoin="round"
      />
      <AnimatedPath animatedProps={shadeProps} fill={SHADED_FACE_COLOR} />
      <FaceLight faces={faces} index={0} />
      <FaceLight faces={faces} index={1} />
      <FaceLight faces={faces} index={2} />
      <AnimatedPath animatedProps={pipProps} fill={INK} />
      <AnimatedPath animatedProps={topPipProps} fill={RESULT_PIP_COLOR} testID="top-face-pips" />
    </Svg>
  );
}

function FaceLight({
  faces,
  index,
}: {
  faces: DerivedValue<FacePaths[]>;
  index: number;
}): ReactNode {
  const lightProps = useAnimatedProps(() => {
    const face = faces.get()[index];
    return { d: face?.outline, fillOpacity: face?.brightness };
  });
  return <AnimatedPath animatedProps={lightProps} fill={WHITE} />;
}

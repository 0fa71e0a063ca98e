import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';

const BODY =
  'M15 35H8q-4 0-4-4v-7q0-5 6-6l9-1 11-9q3-2 8-2h17q5 0 9 3l11 9 14 3q7 1 7 7v3q0 4-4 4h-7a10 10 0 1 0-20 0H35a10 10 0 1 0-20 0Z';
const WINDOWS = 'M27 18l7-6q2-2 5-2h6v8ZM49 10h6q4 0 7 3l6 5H49Z';

/** Stands in for a missing photo, at any size. */
export function CarOutline() {
  return (
    <Svg width="100%" height="100%" viewBox="-28 -48 156 144">
      <G
        fill={colors.neutralTint}
        stroke={colors.hairlineStrong}
        strokeLinejoin="round"
      >
        <Path d={BODY} />
        <Path d={WINDOWS} fill={colors.accentTint} stroke={colors.accentEdge} />
        <Circle cx={25} cy={35} r={7} />
        <Circle cx={75} cy={35} r={7} />
      </G>
    </Svg>
  );
}

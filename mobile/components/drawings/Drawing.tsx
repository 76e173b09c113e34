import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { colors, type ColorName } from '@/theme';
import { groups } from './groups';
import type { Sketch } from './shapes';
import { SKETCHES } from './sketches';

interface DrawingProps {
  /** A category's `icon`. One that this version of the app doesn't know is drawn as a parcel. */
  name: string;
  size: number;
  color?: ColorName;
}

export const Drawing = memo(function Drawing({ name, size, color = 'accent' }: DrawingProps): ReactElement {
  const { body, lines, solid, tilted }: Sketch = SKETCHES.get(name) ?? groups.parcel;
  const ink = colors[color];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <G
        stroke={ink}
        strokeWidth={size > 100 ? 1.2 : 1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={tilted && 'rotate(45 24 24)'}
      >
        {body && <Path d={body} fill={ink} fillOpacity={0.16} />}
        {lines && <Path d={lines} fill="none" />}
        {solid && <Path d={solid} fill={ink} />}
      </G>
    </Svg>
  );
});

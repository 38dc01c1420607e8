import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface FilledPathProps {
  d: string;
  fill: string;
}

/** Renders nothing when d is empty, because each Path costs a native view. */
export default function FilledPath({ d, fill }: FilledPathProps): ReactElement | null {
  return d === '' ? null : <Path d={d} fill={fill} />;
}

import type {FC} from 'react';
import {useClockValue} from 'src/hooks/system/useClockValue';

import {Text, type Props as TextProps} from './Text';

type Props = Omit<TextProps, 'children'> & {text(now: number): string};

/** Text that follows the clock, so that a tick redraws nothing around it. */
export const ClockText: FC<Props> = ({text, ...props}) => (
  <Text {...props}>{useClockValue(text)}</Text>
);

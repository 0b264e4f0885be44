import {
  type ComponentType,
  memo,
  useCallback,
  useLayoutEffect,
  useRef,
} from 'react';

import type { PressHandler } from './usePress';

/** Draws a control again only for a change that shows: a new `onPress` alone is not one. */
export function withSteadyPress<Props extends { onPress: PressHandler }>(
  Control: ComponentType<Props>,
): ComponentType<Props> {
  const Steady = memo(Control) as ComponentType<Props>;
  return function SteadyPress(props: Props) {
    const latest = useRef(props.onPress);
    useLayoutEffect(() => {
      latest.current = props.onPress;
    });
    const onPress = useCallback(() => latest.current(), []);
    return <Steady {...props} onPress={onPress} />;
  };
}

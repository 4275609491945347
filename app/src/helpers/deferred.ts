import {type ComponentType, type FC, createElement} from 'react';

/**
 * A component whose module runs only when it is first drawn. Unlike `lazy` it
 * stays in the one bundle, so a browser that has gone offline can still open it.
 */
export const deferred = <Props extends object>(
  load: () => ComponentType<Props>,
): FC<Props> =>
  function Deferred(props) {
    return createElement(load(), props);
  };

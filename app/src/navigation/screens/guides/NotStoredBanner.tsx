import type {FC} from 'react';
import {Banner} from 'src/components/ui/Banner';

/** Above the header, so that it is seen however far the list has scrolled. */
export const NotStoredBanner: FC<{error: string | null}> = ({error}) =>
  error && <Banner isFullWidth tone="danger" message={error} />;

import type {FC} from 'react';

import {Text} from './Text';

export const ErrorText: FC<{children: string | null | undefined}> = ({
  children,
}) =>
  children ? (
    <Text role="alert" variant="label" color="danger">
      {children}
    </Text>
  ) : null;

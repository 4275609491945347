import type {FC, ReactElement} from 'react';
import {ScrollView} from 'react-native';

/** Home's one scrolling list: the header, then news, then discussions. */
export const HomeFeed: FC<{header: ReactElement}> = ({header}) => (
  <ScrollView>{header}</ScrollView>
);

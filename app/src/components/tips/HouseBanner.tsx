import type {FC} from 'react';

export const HouseBanner: FC = () => null;

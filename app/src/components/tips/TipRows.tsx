import type {FC} from 'react';

export const TipRows: FC = () => null;

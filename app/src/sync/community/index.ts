import type {Scope} from '../scope';

export const syncCommunity = (_scope: Scope): void => {};

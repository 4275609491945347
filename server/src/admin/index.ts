// Where the rest of the server meets shelters, news and threads.
import type {Context} from '../context.ts';
import type {Scopes} from '../http/scopes.ts';
import {addNewsRoutes} from '../news/routes.ts';
import {addShelterRoutes} from '../shelters/routes.ts';
import {addMessageRoutes, addThreadRoutes} from '../threads/routes.ts';

export {deleteMessagesOf as leaveCommunity} from '../threads/messages.ts';
export {handleThreadEvents as handleCommunityEvents} from '../threads/rooms.ts';
export {addCommunitySamples} from './samples.ts';

export const addCommunityRoutes = (scopes: Scopes, context: Context): void => {
  addShelterRoutes(scopes, context);
  addNewsRoutes(scopes, context);
  addThreadRoutes(scopes, context);
  addMessageRoutes(scopes, context);
};

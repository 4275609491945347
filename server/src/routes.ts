import {addAccountRoutes} from './account/routes.ts';
import {addCommunityRoutes} from './admin/index.ts';
import {addAlertRoutes} from './alerts/routes.ts';
import type {IdentityProvider} from './auth/identity.ts';
import {addAuthRoutes} from './auth/routes.ts';
import {addCheckInRoutes} from './check-ins/routes.ts';
import type {Context} from './context.ts';
import {addFriendRoutes} from './friends/routes.ts';
import type {Scopes} from './http/scopes.ts';
import {addNoticeRoutes} from './notices/routes.ts';
import {addServiceRoutes} from './operations/routes.ts';
import {type ReceiptVerifier, addTipRoutes} from './tips/routes.ts';
import {type TrialOptions, addStandIns} from './trial/trial.ts';

export type RouteOptions = {
  providers?: IdentityProvider[];
  /** Without one, and outside a trial, the server takes no tips. */
  verifyReceipt?: ReceiptVerifier;
  /** Left out, this is a production server. */
  trial?: TrialOptions;
};

export const addRoutes = async (
  scopes: Scopes,
  context: Context,
  {trial, ...options}: RouteOptions,
): Promise<void> => {
  const standIns = trial && (await addStandIns(scopes, context, trial));
  const providers = [...(options.providers ?? [])];
  if (standIns) providers.push(standIns.provider);
  const verifyReceipt = options.verifyReceipt ?? standIns?.verifyReceipt;

  addServiceRoutes(scopes, context, {
    tips: verifyReceipt !== undefined,
    trial: standIns?.capabilities ?? null,
  });
  addAuthRoutes(scopes, context, providers);
  addAccountRoutes(scopes, context, providers);
  addCheckInRoutes(scopes, context);
  addFriendRoutes(scopes, context);
  addAlertRoutes(scopes, context);
  addNoticeRoutes(scopes, context);
  addTipRoutes(scopes, context, verifyReceipt);
  addCommunityRoutes(scopes, context);
};

import {
  alertListSchema,
  alertRequestSchema,
  idSchema,
  sentAlertSchema,
} from '@safety/core';
import {z} from 'zod';

import type {Context} from '../context.ts';
import {NO_CONTENT, type Scopes} from '../http/scopes.ts';
import {raiseAlert} from './raise.ts';
import {listAlerts, markAlertSeen} from './receipts.ts';

export const addAlertRoutes = ({member}: Scopes, context: Context): void => {
  // No general limit ever blocks an alert, going out or coming in.
  const config = {unlimited: true};

  member.post(
    '/alerts',
    {
      config,
      schema: {body: alertRequestSchema, response: {200: sentAlertSchema}},
    },
    ({account, body}) => raiseAlert(context, account.userId, body),
  );

  member.get(
    '/alerts',
    {config, schema: {response: {200: alertListSchema}}},
    ({account}) => listAlerts(context, account.userId),
  );

  member.post(
    '/alerts/:id/seen',
    {config, schema: {params: z.object({id: idSchema}), response: NO_CONTENT}},
    async ({account, params}, reply) => {
      await markAlertSeen(context, account.userId, params.id);
      return reply.code(204).send();
    },
  );
};

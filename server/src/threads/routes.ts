import {
  idParamsSchema,
  messageListSchema,
  messageSchema,
  moderationQueueSchema,
  newMessageSchema,
  newThreadSchema,
  pageQuerySchema,
  threadEditSchema,
  threadListSchema,
  threadQuerySchema,
  threadSchema,
  verdictSchema,
} from '@safety/core';

import {DELETION} from '../admin/schemas.ts';
import type {Context} from '../context.ts';
import {NO_CONTENT, type Scopes} from '../http/scopes.ts';
import {listMessages, postMessage} from './messages.ts';
import {judgeMessage, listQueue, reportMessage} from './moderation.ts';
import {
  createThread,
  deleteThread,
  editThread,
  listThreads,
  readThread,
} from './threads.ts';

const params = idParamsSchema;

export const addThreadRoutes = (
  {member, admin}: Scopes,
  context: Context,
): void => {
  const response = {200: threadSchema};

  member.get(
    '/threads',
    {
      config: {sameForEveryone: true},
      schema: {
        querystring: threadQuerySchema,
        response: {200: threadListSchema},
      },
    },
    ({query}) => listThreads(context, query),
  );

  member.get('/threads/:id', {schema: {params, response}}, request =>
    readThread(context, request.params.id),
  );

  admin.post(
    '/admin/threads',
    {schema: {body: newThreadSchema, response}},
    ({body}) => createThread(context, body),
  );

  admin.put(
    '/admin/threads/:id',
    {schema: {params, body: threadEditSchema, response}},
    request => editThread(context, {...request.body, ...request.params}),
  );

  admin.delete('/admin/threads/:id', {schema: DELETION}, request =>
    deleteThread(context, {...request.query, ...request.params}),
  );
};

export const addMessageRoutes = (
  {member, admin}: Scopes,
  context: Context,
): void => {
  const querystring = pageQuerySchema;

  member.get(
    '/threads/:id/messages',
    {schema: {params, querystring, response: {200: messageListSchema}}},
    request => listMessages(context, request.params.id, request.query.before),
  );

  member.post(
    '/threads/:id/messages',
    {schema: {params, body: newMessageSchema, response: {200: messageSchema}}},
    ({account, params: {id}, body}) =>
      postMessage(context, account.userId, id, body),
  );

  member.post(
    '/messages/:id/reports',
    {schema: {params, response: NO_CONTENT}},
    async ({account, params: {id}}, reply) => {
      await reportMessage(context, account.userId, id);
      return reply.code(204).send();
    },
  );

  admin.get(
    '/admin/messages',
    {schema: {querystring, response: {200: moderationQueueSchema}}},
    ({query}) => listQueue(context, query.before),
  );

  admin.put(
    '/admin/messages/:id',
    {schema: {params, body: verdictSchema, response: NO_CONTENT}},
    async ({params: {id}, body}, reply) => {
      await judgeMessage(context, id, body);
      return reply.code(204).send();
    },
  );
};

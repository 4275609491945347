import {
  LIMITS,
  articleEditSchema,
  articleListSchema,
  articleSchema,
  idParamsSchema,
  newArticleSchema,
  pageQuerySchema,
} from '@safety/core';

import {DELETION} from '../admin/schemas.ts';
import type {Context} from '../context.ts';
import type {Scopes} from '../http/scopes.ts';
import {
  correctArticle,
  listArticles,
  publishArticle,
  readArticle,
  withdrawArticle,
} from './articles.ts';

const response = {200: articleSchema};
const bodyLimit = LIMITS.articleRequestBytes;

export const addNewsRoutes = (
  {member, admin}: Scopes,
  context: Context,
): void => {
  member.get(
    '/articles',
    {
      config: {sameForEveryone: true},
      schema: {
        querystring: pageQuerySchema,
        response: {200: articleListSchema},
      },
    },
    ({query}) => listArticles(context, query.before),
  );

  member.get(
    '/articles/:id',
    {schema: {params: idParamsSchema, response}},
    ({params}) => readArticle(context, params.id),
  );

  admin.post(
    '/admin/articles',
    {bodyLimit, schema: {body: newArticleSchema, response}},
    ({account, body}) => publishArticle(context, account.userId, body),
  );

  admin.put(
    '/admin/articles/:id',
    {
      bodyLimit,
      schema: {params: idParamsSchema, body: articleEditSchema, response},
    },
    ({account, params, body}) =>
      correctArticle(context, account.userId, {...body, ...params}),
  );

  admin.delete('/admin/articles/:id', {schema: DELETION}, ({params, query}) =>
    withdrawArticle(context, {...query, ...params}),
  );
};

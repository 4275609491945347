import {
  idParamsSchema,
  newShelterSchema,
  pageQuerySchema,
  shelterEditSchema,
  shelterListSchema,
  shelterSchema,
} from '@safety/core';

import {DELETION} from '../admin/schemas.ts';
import type {Context} from '../context.ts';
import type {Scopes} from '../http/scopes.ts';
import {
  createShelter,
  deleteShelter,
  editShelter,
  listShelters,
  readShelter,
} from './shelters.ts';

const LIST = {querystring: pageQuerySchema, response: {200: shelterListSchema}};
const response = {200: shelterSchema};

export const addShelterRoutes = (
  {member, admin}: Scopes,
  context: Context,
): void => {
  member.get(
    '/shelters',
    {config: {sameForEveryone: true}, schema: LIST},
    ({query}) => listShelters(context, 'verified', query.before),
  );

  admin.get('/admin/shelters', {schema: LIST}, ({query}) =>
    listShelters(context, 'all', query.before),
  );

  admin.get(
    '/admin/shelters/:id',
    {schema: {params: idParamsSchema, response}},
    ({params}) => readShelter(context, params.id),
  );

  admin.post(
    '/admin/shelters',
    {schema: {body: newShelterSchema, response}},
    ({body}) => createShelter(context, body),
  );

  admin.put(
    '/admin/shelters/:id',
    {schema: {params: idParamsSchema, body: shelterEditSchema, response}},
    ({params, body}) => editShelter(context, {...body, ...params}),
  );

  admin.delete('/admin/shelters/:id', {schema: DELETION}, ({params, query}) =>
    deleteShelter(context, {...query, ...params}),
  );
};

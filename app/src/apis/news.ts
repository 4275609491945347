import {type Article, articleListSchema, articleSchema} from '@safety/core';
import type {Page} from 'src/redux/community/feed';

import type {Http} from './client';

export const getArticles = async (
  http: Http,
  before?: number,
): Promise<Page<Article>> => {
  const {articles, next} = await http({
    method: 'GET',
    path: '/articles',
    query: {before},
    reply: articleListSchema,
  });
  return {items: articles, next};
};

export const getArticle = (http: Http, id: string): Promise<Article> =>
  http({method: 'GET', path: `/articles/${id}`, reply: articleSchema});

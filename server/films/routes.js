import { Router } from 'express';
import { z } from 'zod';
import { AppError } from '../../rules/errors.js';
import { filmIdSchema } from '../../rules/schemas/common.js';
import { buildSinglePage } from '../http/pagination.js';
import { parseInput, parsePathParameter } from '../platform/parseInput.js';
import { predictFilm } from '../taste/actions.js';
import { buildFilmLinks } from './filmLinks.js';
import { findFilmDetail, listFilmsByIds } from './queries.js';

const searchQuerySchema = z.object({ title: z.string().max(200) });

export function createFilmRoutes(context) {
  const { db, filmSearch, settings } = context;
  const router = Router();

  router.get('/films/:filmId', async (request, response) => {
    const filmId = parsePathParameter(filmIdSchema, request.params.filmId);
    const film = await findFilmDetail(db, request.user.id, filmId);
    if (!film) throw new AppError('not_found', "We couldn't find that film.");
    const prediction = await predictFilm(context, request.user.id, filmId);
    response.json({ ...film, ...prediction, links: buildFilmLinks(settings.FILM_LINKS, film) });
  });

  router.get('/search', async (request, response) => {
    const { title } = parseInput(searchQuerySchema, request.query);
    const index = await filmSearch.getCurrentIndex();
    response.json(buildSinglePage(await listFilmsByIds(db, index.findFilmIds(title))));
  });

  return router;
}

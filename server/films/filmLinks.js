import { z } from 'zod';

const MAX_LINK_COUNT = 4;
const MAX_LABEL_LENGTH = 30;
const PLACEHOLDER_PATTERN = /\{(title|year)\}/g;

const linkTemplateSchema = z.object({
  label: z
    .string('is required')
    .trim()
    .min(1, 'is required')
    .max(MAX_LABEL_LENGTH, `must have at most ${MAX_LABEL_LENGTH} characters`),
  url: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .refine(
      (url) => !/[{}]/.test(url.replace(PLACEHOLDER_PATTERN, '')),
      'may contain only the placeholders {title} and {year}',
    ),
});

export const linkTemplatesSchema = z
  .array(linkTemplateSchema, 'must be an array of objects with a label and a url')
  .max(MAX_LINK_COUNT, `must have at most ${MAX_LINK_COUNT} links`);

/** Returns a `{ label, url }` for each of `templates`, with the values of `film` in its URL. */
export function buildFilmLinks(templates, film) {
  return templates.map(({ label, url }) => ({
    label,
    url: url.replace(PLACEHOLDER_PATTERN, (_placeholder, field) => encodeURIComponent(film[field])),
  }));
}

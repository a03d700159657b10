import { chooseAdId } from '../../rules/ads.js';
import { AD_BUILDERS } from '../theme/ads';

/**
 * @typedef {object} Ad
 * @property {string} headline
 * @property {string} body
 * @property {{ label: string, screen: string, params?: object }
 *   | { label: string, shareMessage: string }} action What its button does.
 * @property {{ gradient: string[], posters: Array, icon: Function }} art
 *   `posters` are PosterFan's sources.
 *
 * @typedef {object} AdSlot
 * @property {(audience: import('../../rules/ads.js').Audience, index: number) => Ad} getAd
 *   Returns the user's `index`th ad, counted from 0. Equal arguments must give an equal ad.
 */

/** @type {AdSlot} */
export const houseAdSlot = {
  getAd: (audience, index) => AD_BUILDERS[chooseAdId(audience, index)](audience.activity),
};

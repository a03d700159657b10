/** Posters that ship with the app, drawn by dev/tools/drawSamplePosters.js. */
export const SAMPLE_POSTERS = {
  alien: require('../../assets/posters/alien-1979.webp'),
  barbie: require('../../assets/posters/barbie-2023.webp'),
  dune: require('../../assets/posters/dune-2021.webp'),
  jaws: require('../../assets/posters/jaws-1975.webp'),
  laLaLand: require('../../assets/posters/la-la-land-2016.webp'),
  midsommar: require('../../assets/posters/midsommar-2019.webp'),
  titanic: require('../../assets/posters/titanic-1997.webp'),
  up: require('../../assets/posters/up-2009.webp'),
};

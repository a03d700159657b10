import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import FeedScreen from '../../screens/films/FeedScreen';
import FilmScreen from '../../screens/films/FilmScreen';
import SearchScreen from '../../screens/films/SearchScreen';

export const tab = { name: 'Feed', path: '', component: FeedScreen, icon: GalleryHorizontalEnd };

export const screens = [
  { name: 'Film', path: 'app/film/:filmId', component: FilmScreen },
  { name: 'Search', path: 'app/search', component: SearchScreen },
];

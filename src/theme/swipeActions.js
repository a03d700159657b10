import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Eye from 'lucide-react-native/icons/eye';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

/** How each swipe action looks, everywhere. `color` is a palette role. */
export const ACTION_STYLES = {
  love: { label: 'Love', icon: ThumbsUp, color: 'love' },
  hate: { label: 'Hate', icon: ThumbsDown, color: 'hate' },
  save: { label: 'Save', icon: Bookmark, color: 'accent' },
  seen: { label: 'Seen it', icon: Eye, color: 'accent' },
  skip: { label: 'Skip', icon: ChevronsDown, color: 'muted' },
};

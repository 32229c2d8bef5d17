import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';

export const TABS = [
	{ routeName: 'index', href: '/', label: 'Timeline', icon: BookOpen },
	{ routeName: 'calendar', href: '/calendar', label: 'Calendar', icon: CalendarDays },
	{ routeName: 'map', href: '/map', label: 'Map', icon: MapIcon },
	{ routeName: 'starred', href: '/starred', label: 'Starred', icon: Star },
	{ routeName: 'search', href: '/search', label: 'Search', icon: Search },
] as const;

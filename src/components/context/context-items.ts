import type { LucideIcon } from 'lucide-react-native';
import ActivityIcon from 'lucide-react-native/icons/activity';
import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Music from 'lucide-react-native/icons/music';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';

import { locale } from '@/platform/locale';
import { CONTEXT_ITEMS, type ContextItem } from '@/services/context/context-settings';
import type { Activity, EntryContext } from '@/types/entry';
import { formatContext } from '@common/context-format';
import { parseWeatherCode, type WeatherCode } from '@common/weather';

export const ITEM_DEFINITIONS: Readonly<Record<ContextItem, { title: string; icon: LucideIcon }>> =
	{
		place: { title: 'Place', icon: MapPin },
		weather: { title: 'Weather', icon: Thermometer },
		steps: { title: 'Steps', icon: Footprints },
		activity: { title: 'Activity', icon: ActivityIcon },
		music: { title: 'Music', icon: Music },
	};

export const WEATHER_ICONS: Readonly<Record<WeatherCode, LucideIcon>> = {
	clear: Sun,
	'partly-cloudy': CloudSun,
	cloudy: Cloud,
	fog: CloudFog,
	drizzle: CloudDrizzle,
	rain: CloudRain,
	thunderstorm: CloudLightning,
	sleet: CloudSnow,
	snow: Snowflake,
	hail: CloudHail,
	wind: Wind,
};

export const ACTIVITY_ICONS: Readonly<Record<Activity, LucideIcon>> = {
	stationary: Armchair,
	walking: PersonStanding,
	running: ActivityIcon,
	cycling: Bike,
	automotive: Car,
	unknown: ActivityIcon,
};

/** Every item in display order; `label` is empty for one that the entry does not have. */
export function describeContextItems(context: EntryContext) {
	const labels = formatContext(context, locale);
	const weatherCode = parseWeatherCode(context.weatherCode);
	const valueIcons: Partial<Record<ContextItem, LucideIcon | null>> = {
		weather: weatherCode && WEATHER_ICONS[weatherCode],
		activity: context.activity && ACTIVITY_ICONS[context.activity],
	};
	return CONTEXT_ITEMS.map((item) => ({
		item,
		title: ITEM_DEFINITIONS[item].title,
		icon: valueIcons[item] ?? ITEM_DEFINITIONS[item].icon,
		label: labels[item],
	}));
}

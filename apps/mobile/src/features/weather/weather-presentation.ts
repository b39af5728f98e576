import { convertTemperature, type WeatherCondition } from '@business-travel/domain/weather';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useFormatter } from '../../i18n';
import { useCurrentUser } from '../../services';
import type { ColorName, IconComponent } from '../../ui';

const CONDITION_STYLES: Record<
  WeatherCondition,
  { icon: IconComponent; nightIcon?: IconComponent; color: ColorName }
> = {
  clear: { icon: Sun, nightIcon: Moon, color: 'warning' },
  partlyCloudy: { icon: CloudSun, nightIcon: CloudMoon, color: 'warning' },
  cloudy: { icon: Cloud, color: 'textSecondary' },
  fog: { icon: CloudFog, color: 'textSecondary' },
  rain: { icon: CloudRain, color: 'accent' },
  sleet: { icon: CloudHail, color: 'accent' },
  snow: { icon: CloudSnow, color: 'ground' },
  thunder: { icon: CloudLightning, color: 'danger' },
};

export function getConditionStyle({
  condition,
  isNight,
}: {
  condition: WeatherCondition;
  isNight?: boolean;
}): { icon: IconComponent; color: ColorName } {
  const { icon, nightIcon, color } = CONDITION_STYLES[condition];
  return isNight && nightIcon ? { icon: nightIcon, color: 'textSecondary' } : { icon, color };
}

/** Returns a function that formats degrees Celsius in the user's units: "11°". */
export function useTemperatureFormatter(): (tempC: number) => string {
  const { units } = useCurrentUser().profile;
  const { formatLeftToRight } = useFormatter();
  return (tempC) => formatLeftToRight(`${convertTemperature(tempC, units)}°`.replace('-', '−'));
}

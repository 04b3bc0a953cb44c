import { rawTimeZones } from '@vvo/tzdb';

import { foldText } from '@/domain/fold-text';
import { getTimeZoneCity } from '@/domain/teams/time-zones';

export interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  /** The other IANA names of the zone. */
  aliases: string[];
  city: string;
  description: string;
}

function normalizeText(text: string): string {
  return foldText(text).replaceAll('_', ' ').trim();
}

/** Matches city, country and zone names, ignoring case and accents. `currentTimeZone` sorts first. */
export function searchTimeZones(search: string, currentTimeZone: string): TimeZoneOption[] {
  const term = normalizeText(search);
  return rawTimeZones
    .filter(({ group, mainCities, countryName, alternativeName }) =>
      normalizeText([...group, ...mainCities, countryName, alternativeName].join('\n')).includes(
        term,
      ),
    )
    .map(({ name, group, countryName, alternativeName }) => ({
      name,
      aliases: group,
      city: getTimeZoneCity(name),
      description: `${countryName} · ${alternativeName}`,
    }))
    .sort(
      (first, second) =>
        Number(second.aliases.includes(currentTimeZone)) -
          Number(first.aliases.includes(currentTimeZone)) || first.city.localeCompare(second.city),
    );
}

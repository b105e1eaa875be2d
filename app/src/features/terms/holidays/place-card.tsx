import type { Reply } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Loaded, useQuery } from '#runtime';
import { Card, Select, type Option } from '#ui';
import { strings } from './strings';

export interface HolidayPlace {
  /** Empty until one is chosen. */
  country: string;
  region?: string;
}

const toOptions = (places: Reply<'listHolidayPlaces'>['items']): Option<string>[] =>
  places.map(({ code, name, otherNames = [] }) => ({
    value: code,
    label: name,
    keywords: [code, ...otherNames],
  }));

export function PlaceCard({
  place,
  onChange,
}: {
  place: HolidayPlace;
  onChange: (place: HolidayPlace) => void;
}): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const { country, region } = place;
  const countries = useQuery('listHolidayPlaces', { query: { language } });
  const regions =
    useQuery('listHolidayPlaces', { query: { country, language } }, { enabled: country !== '' })
      .data?.items ?? [];

  return (
    <Loaded query={countries}>
      {({ items }) => (
        <Card gap={16}>
          <Select
            label={t.country}
            options={toOptions(items)}
            value={country}
            onChange={(code) => onChange({ country: code })}
          />
          {regions.length > 0 && (
            <Select<string | undefined>
              label={t.region}
              options={[{ value: undefined, label: t.wholeCountry }, ...toOptions(regions)]}
              value={region}
              onChange={(code) => onChange({ country, region: code })}
            />
          )}
        </Card>
      )}
    </Loaded>
  );
}

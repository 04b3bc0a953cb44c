import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { EmptyView } from '@/components/ui/empty-view';
import { GroupedCell } from '@/components/ui/grouped-cell';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { searchTimeZones } from '@/domain/teams/time-zone-search';

interface TimeZonePickerProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZonePicker({ value, onChange }: TimeZonePickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const options = searchTimeZones(search, value);
  return (
    <>
      <SearchField label="Search city or country" value={search} onChangeText={setSearch} />
      <FlashList
        data={options}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === options.length - 1}>
            <ListRow
              title={item.city}
              subtitle={item.description}
              isSelected={item.aliases.includes(value)}
              onPress={() => onChange(item.name)}
            />
          </GroupedCell>
        )}
        ListEmptyComponent={
          <EmptyView
            icon="search"
            title="No time zone found"
            message="Try the nearest big city, or the country."
          />
        }
      />
    </>
  );
}

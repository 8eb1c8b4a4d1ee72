import { useState, type ReactElement } from 'react';

import type { TabletRead } from '@/apis/generated';
import { formatCount } from '@/common/formatCount';
import { AppText } from '@/components/AppText';
import { ExpandableList } from '@/components/ExpandableList';
import { FieldFrame } from '@/components/FieldFrame';
import { useFieldBinding } from '@/components/form/useFieldBinding';
import { SearchField } from '@/components/SearchField';
import { SettingsCard } from '@/components/SettingsCard';
import { SwitchRow } from '@/components/SwitchRow';
import { MIN_SEARCHABLE_TABLET_COUNT, searchTablets } from '@/domain/tablets/attention';

const ROW_BATCH_SIZE = 50;
const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

export function TabletChecklistField({ tablets }: { tablets: TabletRead[] }): ReactElement {
  const { value: selectedIds, onChange, ...frameProps } = useFieldBinding<string[]>();
  const [searchText, setSearchText] = useState('');
  // The list arrives in order of urgency, which would move rows while they are being checked.
  const matches = searchTablets(tablets, searchText).sort((first, second) =>
    NAME_COLLATOR.compare(first.recipient_name, second.recipient_name),
  );
  const matchIds = matches.map((tablet) => tablet.id);

  function setSelected(tabletIds: string[], isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => !tabletIds.includes(id));
    onChange(isSelected ? [...otherIds, ...tabletIds] : otherIds);
  }

  return (
    // The error precedes the list, which can be many screens long.
    <>
      <FieldFrame label={`Tablets (${selectedIds.length} chosen)`} {...frameProps}>
        {tablets.length >= MIN_SEARCHABLE_TABLET_COUNT && (
          <SearchField label="Search tablets" value={searchText} onChangeText={setSearchText} />
        )}
      </FieldFrame>
      {matches.length === 0 ? (
        <AppText color="muted">No tablet matches your search.</AppText>
      ) : (
        <ExpandableList items={matches} batchSize={ROW_BATCH_SIZE}>
          {(visibleTablets) => (
            <SettingsCard>
              <SwitchRow
                role="checkbox"
                label={searchText ? 'All matching tablets' : 'All tablets'}
                description={formatCount(matches.length, 'tablet')}
                value={matchIds.every((id) => selectedIds.includes(id))}
                onChange={(isSelected) => setSelected(matchIds, isSelected)}
              />
              {visibleTablets.map((tablet) => (
                <SwitchRow
                  key={tablet.id}
                  role="checkbox"
                  label={tablet.recipient_name}
                  description={tablet.weather_city}
                  value={selectedIds.includes(tablet.id)}
                  onChange={(isSelected) => setSelected([tablet.id], isSelected)}
                />
              ))}
            </SettingsCard>
          )}
        </ExpandableList>
      )}
    </>
  );
}

import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { FieldFrame, getInputBoxClasses } from '@/components/FieldFrame';
import { useFieldBinding } from '@/components/form/useFieldBinding';
import { mergeClassNames } from '@/components/mergeClassNames';
import { QueryState } from '@/components/QueryState';
import { SearchField } from '@/components/SearchField';
import { SettingsCard, SettingsRow } from '@/components/SettingsCard';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { formatTimezoneName, searchTimezones } from '@/domain/tablets/timezones';
import { useTimezones } from '@/hooks/tablets/useTimezones';

const MAX_RESULT_COUNT = 20;

interface TimezoneSheetProps {
  selectedTimezone: string;
  onSelect: (timezone: string) => void;
  onClose: () => void;
}

function TimezoneSheet({ selectedTimezone, onSelect, onClose }: TimezoneSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const timezonesQuery = useTimezones();

  function renderResults(timezones: string[]): ReactElement {
    const results = searchTimezones(timezones, selectedTimezone, searchText);
    if (results.length === 0) {
      return <AppText color="muted">No match. Try the nearest large city.</AppText>;
    }
    return (
      <>
        <SettingsCard>
          {results.slice(0, MAX_RESULT_COUNT).map((timezone) => (
            <SettingsRow
              key={timezone}
              label={formatTimezoneName(timezone)}
              trailing={timezone === selectedTimezone && <AppIcon icon={Check} />}
              onPress={() => onSelect(timezone)}
            />
          ))}
        </SettingsCard>
        {(searchText === '' || results.length > MAX_RESULT_COUNT) && (
          <AppText color="muted">Search to find other cities.</AppText>
        )}
      </>
    );
  }

  return (
    <Sheet title="Choose a time zone" icon={Globe} iconColor="blue" onClose={onClose}>
      <SearchField label="Search by city" value={searchText} onChangeText={setSearchText} />
      <QueryState query={timezonesQuery}>{renderResults}</QueryState>
    </Sheet>
  );
}

export function TimezoneField(): ReactElement {
  const { value, onChange, ...frameProps } = useFieldBinding<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timezoneName = formatTimezoneName(value);

  return (
    <FieldFrame label="Time zone" hint="Where the tablet is. Reminders follow it." {...frameProps}>
      <Touchable
        accessibilityLabel={`Time zone, ${timezoneName}`}
        onPress={() => setIsSheetOpen(true)}
        className={mergeClassNames(
          getInputBoxClasses(frameProps.error),
          'flex-row items-center gap-2',
        )}
      >
        <AppText className="flex-1">{timezoneName}</AppText>
        <AppIcon icon={ChevronDown} />
      </Touchable>
      {isSheetOpen && (
        <TimezoneSheet
          selectedTimezone={value}
          onClose={() => setIsSheetOpen(false)}
          onSelect={(timezone) => {
            onChange(timezone);
            setIsSheetOpen(false);
          }}
        />
      )}
    </FieldFrame>
  );
}

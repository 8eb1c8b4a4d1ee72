import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Images from 'lucide-react-native/icons/images';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';

import { SettingsCard } from '@/components/SettingsCard';
import { SliderRow } from '@/components/SliderRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useSettingsActions } from '@/hooks/settings/useTabletSettings';

import type { SettingsSectionProps } from './types';

function formatSeconds(durationS: number): string {
  return durationS < 60 ? `${durationS} sec` : `${Number((durationS / 60).toFixed(1))} min`;
}

export function SlideshowSection({ tablet, settings }: SettingsSectionProps): ReactElement {
  const { applySettings } = useSettingsActions(tablet.id);
  return (
    <SettingsCard title="Slideshow">
      <SliderRow
        label="Starts after"
        description="Time without a touch"
        icon={Hourglass}
        iconColor="orange"
        min={30}
        max={600}
        step={30}
        formatValue={formatSeconds}
        value={settings.idle_delay_s}
        onChange={(idle_delay_s) => applySettings({ idle_delay_s })}
      />
      <SliderRow
        label="Time per photo"
        icon={Images}
        iconColor="blue"
        min={5}
        max={60}
        step={5}
        formatValue={formatSeconds}
        value={settings.slide_interval_s}
        onChange={(slide_interval_s) => applySettings({ slide_interval_s })}
      />
      <SwitchRow
        label="Shuffle"
        icon={Shuffle}
        iconColor="purple"
        value={settings.shuffle}
        onChange={(shuffle) => applySettings({ shuffle })}
      />
      <SwitchRow
        label="Show the clock"
        icon={Clock}
        iconColor="green"
        value={settings.show_clock}
        onChange={(show_clock) => applySettings({ show_clock })}
      />
    </SettingsCard>
  );
}

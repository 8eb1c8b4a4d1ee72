import type { SettingsRead, TabletRead } from '@/apis/generated';

export interface SettingsSectionProps {
  tablet: TabletRead;
  settings: SettingsRead;
}

export interface SettingsSheetProps extends SettingsSectionProps {
  onClose: () => void;
}

import { useAtomValue, useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TabletButton } from '@/components/tablet/TabletButton';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { useServices } from '@/hooks/useServices';
import type { PermissionKind } from '@/services/device/types';
import { permissionsAtom, refreshDeviceStatusAtom } from '@/stores/device';
import { refreshVoiceModeAtom } from '@/stores/voice';

import { StepCard } from './StepCard';

const PERMISSIONS: { kind: PermissionKind; name: string }[] = [
  { kind: 'camera', name: 'Camera' },
  { kind: 'microphone', name: 'Microphone' },
  { kind: 'notifications', name: 'Notifications' },
];

export function PermissionsStep(): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const { device, crashReporter } = useServices();
  const permissions = useAtomValue(permissionsAtom);
  const refreshDeviceStatus = useSetAtom(refreshDeviceStatusAtom);
  const refreshVoiceMode = useSetAtom(refreshVoiceModeAtom);

  async function requestPermission(kind: PermissionKind): Promise<void> {
    await device.requestPermission(kind).catch(crashReporter.reportError);
    await Promise.all([refreshDeviceStatus(), refreshVoiceMode()]);
  }

  return (
    <StepCard
      icon={ShieldCheck}
      iconColor="blue"
      title="Allow three permissions"
      instructions="Calls need the camera and microphone. Notifications let reminders sound when Kinlight isn't on screen."
    >
      <View className={isPortrait ? undefined : 'flex-row'} style={{ gap: scale(20) }}>
        {PERMISSIONS.map(({ kind, name }) => {
          const isGranted = permissions?.[kind] === 'granted';
          return (
            <TabletButton
              key={kind}
              label={isGranted ? `${name} on` : `Allow ${kind}`}
              icon={isGranted ? Check : Plus}
              color={isGranted ? 'greenTint' : 'yellow'}
              fontSize={30}
              isStacked={!isPortrait}
              className={isPortrait ? undefined : 'flex-1'}
              onPress={() => void requestPermission(kind)}
            />
          );
        })}
      </View>
    </StepCard>
  );
}

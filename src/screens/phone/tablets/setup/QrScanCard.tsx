import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { useServices } from '@/hooks/useServices';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-control border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-control border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-control border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-control border-b-4 border-r-4',
];

function CornerBrackets(): ReactElement {
  return (
    <View accessible role="img" aria-label="QR code scanner" className="h-44 w-44">
      {CORNER_CLASSES.map((classes) => (
        <View key={classes} className={`absolute h-11 w-11 border-green ${classes}`} />
      ))}
    </View>
  );
}

export function QrScanCard({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { QrScanner } = useServices();
  return (
    <View className="min-h-60 items-center justify-center overflow-hidden rounded-card border-2 border-ink bg-ink">
      <QrScanner
        onScan={onScan}
        overlay={<CornerBrackets />}
        renderDenied={(requestAccess) => (
          <View className="items-center gap-3 p-5">
            <AppIcon icon={CameraOff} size={32} color="surface" />
            <AppText color="surface" className="text-center">
              Allow the camera to scan the code, or type it below.
            </AppText>
            <ActionButton label="Allow camera" isCompact onPress={requestAccess} />
          </View>
        )}
      />
    </View>
  );
}

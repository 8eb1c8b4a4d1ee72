import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { IconBox } from '@/components/IconBox';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { createOffsetShadow } from '@/components/Touchable';
import { COLORS, SHADOW_OFFSETS } from '@/config/tokens';
import { formatPairingCode } from '@/domain/tablets/schemas';
import type { PairingState } from '@/hooks/tablets/usePairing';

const STATUS_MESSAGES = {
  loading: 'Getting a code…',
  offline: 'No internet. A code will appear once this tablet is on Wi-Fi.',
  unavailable: 'Kinlight is busy. A code will appear in a few minutes.',
};

export function PairingCodeCard({ pairing }: { pairing: PairingState }): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  return (
    <TabletCard
      className="flex-1 items-center justify-center"
      style={[createOffsetShadow(SHADOW_OFFSETS.tablet), { gap: scale(28) }]}
    >
      {pairing.status === 'ready' ? (
        <>
          <View accessible role="img" aria-label="Pairing QR code">
            <QRCode value={pairing.code} size={scale(isPortrait ? 300 : 380)} />
          </View>
          <View className="items-center">
            <TabletText variant="caption" color="muted">
              Or type this code
            </TabletText>
            <TabletText testID="pairing-code" variant="headline" size={68} hasTabularFigures>
              {formatPairingCode(pairing.code)}
            </TabletText>
          </View>
        </>
      ) : (
        <>
          {pairing.status === 'loading' ? (
            <ActivityIndicator aria-hidden size="large" color={COLORS.ink} />
          ) : (
            <IconBox
              icon={pairing.status === 'offline' ? WifiOff : Hourglass}
              color="orange"
              size={scale(140)}
            />
          )}
          <TabletText className="text-center">{STATUS_MESSAGES[pairing.status]}</TabletText>
        </>
      )}
    </TabletCard>
  );
}

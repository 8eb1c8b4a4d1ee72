import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { CallState } from '@/domain/calls/callState';
import { useServices } from '@/hooks/useServices';

import { AppIcon } from '../AppIcon';

interface SelfViewProps {
  call: CallState;
  longSide: number;
}

export function SelfView({ call, longSide }: SelfViewProps): ReactElement {
  const { VideoView } = useServices().videoCall;
  const { width, height } = useWindowDimensions();
  const shortSide = longSide * 0.75;
  const { isCameraOn } = call.localMedia;

  return (
    // Android cannot clip a video surface, so the padding keeps its corners inside the outline.
    <View
      accessible
      role="img"
      aria-label={isCameraOn ? 'Your camera' : 'Your camera is off'}
      className="rounded-control border-2 border-ink bg-surface p-[3px]"
      style={
        width > height
          ? { width: longSide, height: shortSide }
          : { width: shortSide, height: longSide }
      }
    >
      <View className="flex-1 items-center justify-center overflow-hidden rounded-xl bg-ink">
        {!isCameraOn && <AppIcon icon={VideoOff} size={longSide / 5} color="surface" />}
        {isCameraOn && call.localStreamId !== null && (
          <VideoView
            streamId={call.localStreamId}
            isSelfView
            isMirrored={call.cameraFacing === 'user'}
            fit="cover"
          />
        )}
      </View>
    </View>
  );
}

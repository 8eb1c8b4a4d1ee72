import { useAtomValue, useSetAtom } from 'jotai';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hand from 'lucide-react-native/icons/hand';
import ImageIcon from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Music from 'lucide-react-native/icons/music';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SunnyFace } from '@/components/tablet/SunnyFace';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { MIN_TARGET_SIZES } from '@/config/tokens';
import { buildTileRows, type HomeTileName } from '@/domain/home/tiles';
import { useChooseScreen } from '@/hooks/useChooseScreen';
import { useStartHelp } from '@/hooks/useStartHelp';
import { tileAvailabilityAtom } from '@/stores/home';
import { hasUnseenMessagesAtom } from '@/stores/tabletMessages';

import { HomeTile, type TileAppearance } from './HomeTile';
import { recordDismissalAtom } from '@/stores/activity';

const TILES: Record<HomeTileName, TileAppearance> = {
  callFamily: { label: 'Call family', color: 'green', icon: Video },
  photos: { label: 'Photos', color: 'blue', icon: ImageIcon },
  companion: { label: 'Talk', color: 'purple', Illustration: SunnyFace },
  music: { label: 'Music', color: 'yellow', icon: Music },
  classes: { label: 'Classes', color: 'orange', icon: GraduationCap },
  recentMessages: { label: 'Messages', color: 'green', icon: MessageSquare },
  setupChecklist: { label: 'Finish setup', color: 'purpleTint', icon: ListChecks },
  help: { label: 'Help', outlineColor: 'red', icon: Hand },
};

export function HomeTileGrid(): ReactElement {
  const { scale, scaleTarget, isPortrait, isCompact } = useTabletScale();
  const chooseScreen = useChooseScreen();
  const startHelp = useStartHelp();
  const recordDismissal = useSetAtom(recordDismissalAtom);
  const availability = useAtomValue(tileAvailabilityAtom);
  const hasUnseenMessages = useAtomValue(hasUnseenMessagesAtom);
  const [gridHeight, setGridHeight] = useState(scale(728));

  const gap = scale(20);
  const maxRowCount = Math.floor((gridHeight + gap) / (MIN_TARGET_SIZES.tablet + gap));
  const rows = buildTileRows(availability, Math.max(2, maxRowCount));
  // Alone under two columns, Help spans both and needs less height.
  const hasHelpBar = rows[0]?.length === 2 && rows.at(-1)?.length === 1;
  const helpBarHeight = hasHelpBar ? scaleTarget(104) : 0;
  const sharedHeight = gridHeight - gap * (rows.length - 1) - helpBarHeight;
  const rowHeight = sharedHeight / (rows.length - Number(hasHelpBar));

  function openTile(name: HomeTileName): void {
    if (name === 'help') return startHelp();
    // The opened screen has its Help button where the top right tile was.
    recordDismissal();
    chooseScreen(name);
  }

  return (
    <View
      style={{ flex: isPortrait || isCompact ? 0.85 : 1.06, gap }}
      onLayout={(event) => setGridHeight(event.nativeEvent.layout.height)}
    >
      {rows.map((row) => {
        const isHelpBar = hasHelpBar && row.length === 1;
        return (
          <View
            // A stable key keeps a press on Help alive when another tile comes or goes.
            key={row.includes('help') ? 'help' : row[0]}
            className="flex-row"
            style={[{ gap }, isHelpBar ? { height: helpBarHeight } : { flex: 1 }]}
          >
            {row.map((name) => (
              <HomeTile
                key={name}
                {...TILES[name]}
                height={isHelpBar ? helpBarHeight : rowHeight}
                isWide={row.length === 1}
                badge={name === 'recentMessages' && hasUnseenMessages ? 'New' : undefined}
                onPress={() => openTile(name)}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

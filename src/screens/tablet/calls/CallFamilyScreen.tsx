import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, getAvatarColor } from '@/components/Avatar';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletPressableCard } from '@/components/tablet/TabletCard';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { useCallContact } from '@/hooks/useCallContact';
import { useChooseScreen } from '@/hooks/useChooseScreen';
import { useTapGuard } from '@/hooks/useTapGuard';
import { callableContactsAtom } from '@/stores/call';

import { HomeButton } from '../HomeButton';
import { RecipientPage } from '../RecipientPage';
import { NoticePage } from '../NoticePage';
import { splitIntoGroups } from '@/domain/splitIntoGroups';

const TILE_COUNT = 6;
/** A longer name takes part of its avatar's height. */
const LONG_NAME_LENGTH = 30;

/** In reference units. A fixed `nameHeight` aligns the avatars of names that differ in length. */
const TILE_SIZES = {
  small: { avatarSize: 130, nameHeight: 90, fontSize: 52 },
  medium: { avatarSize: 180, nameHeight: 100, fontSize: 60 },
  large: { avatarSize: 270, nameHeight: 140, fontSize: 72 },
};

export function CallFamilyScreen(): ReactElement {
  const contacts = useAtomValue(callableContactsAtom);
  const callContact = useCallContact();
  const chooseScreen = useChooseScreen();
  const { isPortrait, scale } = useTabletScale();
  const [pageTurnCount, setPageTurnCount] = useState(0);
  // A tremor's second tap on the Home tile or on "More people" must not call anyone.
  const isTapAllowed = useTapGuard(`page ${pageTurnCount}`);

  // With more contacts than tiles, the last tile turns the page.
  const pages = splitIntoGroups(
    contacts,
    contacts.length > TILE_COUNT ? TILE_COUNT - 1 : TILE_COUNT,
  );
  const pageContacts = pages[pageTurnCount % pages.length] ?? [];
  const tileCount = pageContacts.length + (pages.length > 1 ? 1 : 0);
  const columnCount = isPortrait ? (tileCount > 3 ? 2 : 1) : tileCount === 4 ? 2 : 3;
  const tileSize = tileCount > 3 ? 'small' : isPortrait && tileCount === 3 ? 'medium' : 'large';
  const { avatarSize, nameHeight, fontSize } = TILE_SIZES[tileSize];

  const tiles = pageContacts.map((contact) => (
    <TabletPressableCard
      key={contact.account_id}
      accessibilityLabel={`Call ${contact.display_name}`}
      color={getAvatarColor(contact.display_name)}
      className="flex-1 items-center justify-center"
      style={{ gap: scale(14), padding: scale(16) }}
      onPress={() => {
        if (!isTapAllowed) return;
        callContact(contact);
        chooseScreen(null);
      }}
    >
      <Avatar
        name={contact.display_name}
        color="surface"
        size={scale(
          contact.display_name.length > LONG_NAME_LENGTH ? avatarSize * 0.55 : avatarSize,
        )}
      />
      <View className="justify-center self-stretch" style={{ minHeight: scale(nameHeight) }}>
        <FittedText
          variant="title"
          size={fontSize}
          maxHeight={scale(nameHeight)}
          canGrow
          isCentered
        >
          {contact.display_name}
        </FittedText>
      </View>
    </TabletPressableCard>
  ));
  if (pages.length > 1) {
    tiles.push(
      <TabletButton
        key="more"
        label="More people"
        icon={ChevronRight}
        size="large"
        isStacked
        className="flex-1"
        style={{ paddingHorizontal: scale(16) }}
        onPress={() => isTapAllowed && setPageTurnCount(pageTurnCount + 1)}
      />,
    );
  }

  if (contacts.length === 0) {
    return (
      <NoticePage
        header={<HomeButton />}
        icon={Users}
        iconColor="green"
        title="No one to call yet"
        message="Your family can add people from their phone."
      />
    );
  }
  return (
    <RecipientPage header={<HomeButton />} title="Who would you like to call?">
      {splitIntoGroups(tiles, columnCount).map((rowTiles, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row" style={{ gap: scale(24) }}>
          {rowTiles}
        </View>
      ))}
    </RecipientPage>
  );
}

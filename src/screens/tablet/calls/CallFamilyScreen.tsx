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

const TILE_COUNT = 6;

function splitIntoGroups<Item>(items: Item[], groupSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / groupSize) }, (_, index) =>
    items.slice(index * groupSize, (index + 1) * groupSize),
  );
}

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
  const avatarSize = scale(tileCount > 3 ? 130 : isPortrait ? 180 : 260);
  // A fixed height aligns the avatars of a row whose names differ in length.
  const nameHeight = scale(tileCount > 3 ? 90 : isPortrait ? 100 : 140);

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
      <Avatar name={contact.display_name} color="surface" size={avatarSize} />
      <View className="self-stretch" style={{ height: nameHeight }}>
        <FittedText variant="title" isFilling isCentered>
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

import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, getAvatarColor } from '@/components/Avatar';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletPressableCard } from '@/components/tablet/TabletCard';
import { TabletPage } from '@/components/tablet/TabletPage';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { useCallContact } from '@/hooks/useCallContact';
import { useChooseScreen } from '@/hooks/useChooseScreen';
import { useTapGuard } from '@/hooks/useTapGuard';
import { callableContactsAtom } from '@/stores/call';

import { HelpButton } from '../help/HelpButton';
import { HomeButton } from '../HomeButton';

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
  const avatarSize = scale(tileCount > 3 ? 130 : 200);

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
      <FittedText variant="title" maxHeight={scale(tileCount > 3 ? 90 : 110)} isCentered>
        {contact.display_name}
      </FittedText>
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

  const title = contacts.length > 0 ? 'Who would you like to call?' : 'No one to call yet';
  return (
    <TabletPage
      header={
        <>
          <HomeButton />
          <FittedText
            role="heading"
            variant="title"
            maxHeight={scale(96)}
            isCentered
            className="flex-1"
          >
            {title}
          </FittedText>
        </>
      }
      headerEnd={<HelpButton />}
    >
      {splitIntoGroups(tiles, columnCount).map((rowTiles, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row" style={{ gap: scale(24) }}>
          {rowTiles}
        </View>
      ))}
    </TabletPage>
  );
}

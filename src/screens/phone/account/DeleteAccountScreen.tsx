import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import type { DeletionPreviewRead } from '@/apis/generated';
import { formatCount } from '@/common/formatCount';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DetailPage } from '@/components/DetailPage';
import { ExpandableList } from '@/components/ExpandableList';
import { PageIntro } from '@/components/PageIntro';
import { QueryState } from '@/components/QueryState';
import { SectionLabel } from '@/components/SectionLabel';
import { useConfirmedAction } from '@/components/useConfirmedAction';
import { useAccountActions } from '@/hooks/account/useAccount';
import { useDeletionPreview } from '@/hooks/account/useDeletionPreview';

import { OwnedTabletCard } from './OwnedTabletCard';

const CARD_BATCH_SIZE = 10;

function DeletionSummary({ preview }: { preview: DeletionPreviewRead }): ReactElement {
  const { owned_tablets: ownedTablets, joined_tablets: joinedTablets } = preview;
  const { eraseAccount } = useAccountActions();
  const ownedText =
    ownedTablets.length > 0 ? ` and ${formatCount(ownedTablets.length, 'tablet')}` : '';
  const deletion = useConfirmedAction(
    {
      title: 'Delete your account?',
      message: `This deletes your account${ownedText} right away. It can't be undone.`,
      confirmLabel: 'Delete forever',
      isDestructive: true,
    },
    eraseAccount,
  );

  return (
    <>
      {ownedTablets.length > 0 && <SectionLabel>Deleted with your account</SectionLabel>}
      <ExpandableList items={ownedTablets} batchSize={CARD_BATCH_SIZE}>
        {(tablets) => tablets.map((tablet) => <OwnedTabletCard key={tablet.id} tablet={tablet} />)}
      </ExpandableList>
      {joinedTablets.length > 0 && (
        <>
          <SectionLabel>Tablets that keep working</SectionLabel>
          <Card className="gap-1">
            <AppText variant="bodyStrong" numberOfLines={4}>
              {joinedTablets.map((tablet) => tablet.recipient_name).join(', ')}
            </AppText>
            <AppText color="muted">
              The messages, photos and music you added are removed. Reminders you set up keep
              running.
            </AppText>
          </Card>
        </>
      )}
      <ActionButton
        label="Delete my account"
        variant="danger"
        className="mt-2"
        isLoading={deletion.isPending}
        onPress={deletion.run}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const previewQuery = useDeletionPreview();
  return (
    <DetailPage title="Delete account">
      <PageIntro icon={UserX} iconColor="orange" title="Before you go">
        Your name, your e-mail address and everything you sent are deleted for good.
      </PageIntro>
      <QueryState query={previewQuery}>
        {(preview) => <DeletionSummary preview={preview} />}
      </QueryState>
    </DetailPage>
  );
}

import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { useAccountServices, useLocalQuery } from '../../services';
import { Banner, Button, ButtonRow, useAction, useDiscardConfirmation } from '../../ui';
import { deleteDraft, getDraftKey, tripDraftsQuery, type EntryDraft } from './drafts';
import { getEntryFormHref } from './navigation';

export function DraftBanners({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation(['journal', 'common']);
  const account = useAccountServices();
  const { formatDate } = useFormatter();
  const confirmDiscarding = useDiscardConfirmation();
  const drafts = useLocalQuery(tripDraftsQuery, tripId).data;

  const discardDraft = useAction(async (draft: EntryDraft) => {
    if (await confirmDiscarding()) await deleteDraft(account, draft);
  });

  return drafts?.map((draft) => (
    <Banner
      key={getDraftKey(draft)}
      icon={PenLine}
      tone="accent"
      title={t('draft')}
      message={formatDate(draft.date)}
    >
      <ButtonRow>
        <Button
          size="compact"
          variant="surface"
          label={t('common:actions.discard')}
          onPress={() => discardDraft.runAction(draft)}
        />
        <Button
          size="compact"
          variant="surface"
          label={t('common:actions.continue')}
          onPress={() => router.push(getEntryFormHref(draft))}
        />
      </ButtonRow>
    </Banner>
  ));
}

import { MAX_REPLY_NOTE_LENGTH } from '@business-travel/domain/safety';
import { trimToNull } from '@business-travel/domain/text';
import Check from 'lucide-react-native/icons/check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { useCurrentUser, useLocalQuery } from '../../services';
import {
  Button,
  ButtonRow,
  FormScreen,
  PickerField,
  SectionHeader,
  TextField,
  useDiscardGuard,
} from '../../ui';
import { CountryPicker } from '../pickers';
import { EmergencyContacts } from './emergency-contacts';
import { LocationSettings } from './location-row';
import { currentRepliesQuery, useCurrentCountryCode, useOpenHelpRequests } from './queries';
import { ReplyStatus } from './reply-controls';
import { useSubmitReply } from './use-submit-reply';

function HelpButtons({ note, onSent }: { note: string | null; onSent: () => void }): ReactElement {
  const { t } = useTranslation('safety');
  const [openRequest] = useOpenHelpRequests();
  const unsentReply = [...(useLocalQuery(currentRepliesQuery).data?.values() ?? [])].find(
    ({ delivery }) => delivery === 'unsent',
  );
  const shownReply = openRequest ?? unsentReply;
  const submitReply = useSubmitReply({ alertId: openRequest?.alertId ?? null, note, onSent });
  return (
    <>
      {shownReply && <ReplyStatus reply={shownReply} />}
      {openRequest ? (
        <ButtonRow>
          <Button
            icon={Check}
            variant="secondary"
            label={t('reply.safe')}
            onPress={() => submitReply('safe')}
          />
          {note !== null && (
            <Button icon={Send} label={t('help.sendNote')} onPress={() => submitReply('help')} />
          )}
        </ButtonRow>
      ) : (
        <Button
          icon={LifeBuoy}
          variant="danger"
          label={t('reply.help')}
          onPress={() => submitReply('help')}
        />
      )}
    </>
  );
}

export function HelpScreen({ tripId }: { tripId: string | null }): ReactElement {
  const { t } = useTranslation('safety');
  const { formatCountry } = useFormatter();
  const hasCompany = useCurrentUser().account.companyId !== null;
  const currentCountryCode = useCurrentCountryCode(tripId);
  const [pickedCountryCode, setPickedCountryCode] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [note, setNote] = useState('');
  const countryCode = pickedCountryCode ?? currentCountryCode;
  useDiscardGuard(note !== '');

  return (
    <FormScreen
      title={t('help.title')}
      footer={hasCompany && <HelpButtons note={trimToNull(note)} onSent={() => setNote('')} />}
    >
      <PickerField
        icon={MapPin}
        label={t('help.numbers')}
        value={countryCode && formatCountry(countryCode)}
        onPress={() => setIsPickerOpen(true)}
      />
      <SectionHeader title={t('help.callFirst')} />
      <EmergencyContacts countryCode={countryCode} />
      {hasCompany && (
        <>
          <SectionHeader title={t('help.tellTeam')} />
          <TextField
            label={t('help.note')}
            value={note}
            onChangeText={setNote}
            maxLength={MAX_REPLY_NOTE_LENGTH}
            multiline
          />
          <LocationSettings />
        </>
      )}
      {isPickerOpen && (
        <CountryPicker
          title={t('help.numbers')}
          onSelect={setPickedCountryCode}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}

import { MAX_POSTCARD_MESSAGE_LENGTH, POSTCARD_WIDTH_PX } from '@business-travel/domain/postcards';
import BookOpen from 'lucide-react-native/icons/book-open';
import Crop from 'lucide-react-native/icons/crop';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { joinDetails } from '../../i18n';
import { useAdapters } from '../../services';
import {
  Banner,
  Button,
  ButtonRow,
  FormScreen,
  IconButton,
  navigateBack,
  spacing,
  TextField,
  useAction,
  useDiscardGuard,
} from '../../ui';
import { usePhotoPicker } from '../attachments';
import { PlaceField } from '../journal';
import { FramePicker } from './frame-picker';
import { PostcardCanvas, type Postcard } from './postcard-canvas';
import { usePostcardExport } from './use-postcard-export';

/** The shape of the photo beside a short message. */
const CROP_SIZE_PX = { width: POSTCARD_WIDTH_PX, height: 1260 };
const MAX_CONTENT_WIDTH = 420;

export function PostcardEditor({
  tripId,
  initialPostcard,
}: {
  tripId: string;
  initialPostcard: Postcard;
}): ReactElement {
  const { t } = useTranslation(['postcards', 'common']);
  const { mediaPicker } = useAdapters();
  const contentWidth = Math.min(useSafeAreaFrame().width - 2 * spacing.lg, MAX_CONTENT_WIDTH);
  const [postcard, setPostcard] = useState(initialPostcard);
  const [uncroppedUri, setUncroppedUri] = useState(initialPostcard.photoUri);
  const allowLeaving = useDiscardGuard(postcard.message !== initialPostcard.message);
  const { canvas, photoStatus, sharePostcard, saveToJournal } = usePostcardExport(postcard);

  function changePostcard(changes: Partial<Postcard>): void {
    setPostcard((currentPostcard) => ({ ...currentPostcard, ...changes }));
  }

  function replacePhoto([photoUri = uncroppedUri]: string[]): void {
    setUncroppedUri(photoUri);
    changePostcard({ photoUri });
  }

  const picker = usePhotoPicker({ title: t('changePhoto'), maxCount: 1, onPick: replacePhoto });
  const cropAction = useAction(async () => {
    const labels = {
      title: t('crop'),
      confirm: t('common:actions.done'),
      cancel: t('common:actions.cancel'),
    };
    const photoUri = await mediaPicker.cropPhoto(uncroppedUri, { ...CROP_SIZE_PX, labels });
    if (photoUri !== null) changePostcard({ photoUri });
  });
  const shareAction = useAction(sharePostcard);
  const saveAction = useAction(async () => {
    await saveToJournal(tripId);
    allowLeaving();
    navigateBack();
  });

  const isReady = photoStatus === 'loaded';
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={BookOpen}
        label={t('save')}
        state={isReady ? saveAction.state : 'disabled'}
        onPress={saveAction.runAction}
      />
      <Button
        icon={Share}
        label={t('common:actions.share')}
        state={isReady ? shareAction.state : 'disabled'}
        onPress={shareAction.runAction}
      />
    </ButtonRow>
  );
  return (
    <View style={styles.root}>
      {canvas}
      <FormScreen
        title={t('title')}
        headerActions={
          <IconButton icon={Crop} accessibilityLabel={t('crop')} onPress={cropAction.runAction} />
        }
        footer={footer}
      >
        {photoStatus === 'failed' && (
          <Banner icon={ImageOff} tone="danger" title={t('photoError')}>
            <Button
              variant="surface"
              size="compact"
              label={t('changePhoto')}
              onPress={picker.openSourceSheet}
            />
          </Banner>
        )}
        <View accessible role="img" aria-label={t('title')} style={styles.preview}>
          <PostcardCanvas postcard={postcard} width={contentWidth - spacing.lg} />
        </View>
        <FramePicker
          postcard={postcard}
          width={contentWidth}
          onSelect={(frame) => changePostcard({ frame })}
        />
        <TextField
          label={joinDetails(t('message'), `${postcard.message.length}/${MAX_POSTCARD_MESSAGE_LENGTH}`)}
          value={postcard.message}
          multiline
          maxLength={MAX_POSTCARD_MESSAGE_LENGTH}
          onChangeText={(message) => changePostcard({ message })}
        />
        <PlaceField
          label={t('stamp')}
          place={postcard.place}
          onChange={(place) => changePostcard({ place })}
        />
        <Button variant="link" icon={Images} label={t('changePhoto')} onPress={picker.openSourceSheet} />
      </FormScreen>
      {picker.modals}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  preview: {
    alignSelf: 'center',
    marginVertical: spacing.sm,
    boxShadow: '0 8px 22px #0C14242E',
    transform: [{ rotate: '-1.5deg' }],
  },
});

import {
  DocumentUploadSchema,
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_TITLE_LENGTH,
} from '@business-travel/domain/documents';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { joinDetails, useFormatter } from '../../../i18n';
import {
  Button,
  createFormResolver,
  FormScreen,
  FormTextField,
  navigateBack,
  PickerField,
  useAction,
  useDiscardGuard,
  useInlineAction,
  useToast,
  useValidationMessage,
} from '../../../ui';
import { useThrowRefusal } from '../../companies';
import { RecipientFields } from './recipient-fields';
import { UploadProgress } from './upload-progress';
import { usePdfUpload } from './use-pdf-upload';

const PickedFileSchema = v.nullable(
  v.object({ documentId: v.string(), uri: v.string(), name: v.string(), sizeBytes: v.number() }),
);
const UploadFormSchema = v.object({
  file: v.pipe(PickedFileSchema, v.nonNullable(PickedFileSchema, 'required')),
  title: DocumentUploadSchema.entries.title,
  recipient: v.object({ userId: v.pipe(v.string(), v.nonEmpty('required')), tripId: v.string() }),
});

type UploadDocumentScreenProps = Partial<Record<'userId' | 'tripId' | 'title' | 'replacesId', string>>;

export function UploadDocumentScreen({
  userId = '',
  tripId = '',
  title = '',
  replacesId,
}: UploadDocumentScreenProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatFileSize } = useFormatter();
  const getValidationMessage = useValidationMessage();
  const throwRefusal = useThrowRefusal();
  const showToast = useToast();
  const { pickPdf, uploadPdf, transferredBytes } = usePdfUpload();
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: createFormResolver(UploadFormSchema),
    defaultValues: { file: null, title, recipient: { userId, tripId } },
  });
  const { errors, isDirty } = formState;
  const file = useController({ control, name: 'file' }).field;
  const recipient = useController({ control, name: 'recipient' }).field;
  const allowLeaving = useDiscardGuard(isDirty);
  const picking = useInlineAction();

  async function chooseFile(): Promise<void> {
    const pickedFile = await pickPdf();
    if (!pickedFile) return;
    file.onChange(pickedFile);
    const suggestedTitle = pickedFile.name.replace(/\.pdf$/i, '').slice(0, MAX_DOCUMENT_TITLE_LENGTH);
    if (getValues('title') === '') setValue('title', suggestedTitle, { shouldValidate: true });
  }

  const upload = useAction(
    handleSubmit(async (values) => {
      const fields = { title: values.title, tripId: values.recipient.tripId, replacesId };
      if (!(await uploadPdf(values.file, values.recipient.userId, fields).catch(throwRefusal))) return;
      showToast({ kind: 'success', message: t('upload.sent') });
      allowLeaving();
      navigateBack();
    }),
  );

  const footer = (
    <>
      {file.value && transferredBytes !== null && (
        <UploadProgress transferredBytes={transferredBytes} totalBytes={file.value.sizeBytes} />
      )}
      <Button icon={CloudUpload} label={t('upload.send')} state={upload.state} onPress={upload.runAction} />
    </>
  );
  return (
    <FormScreen title={t(replacesId ? 'upload.replace' : 'upload.title')} footer={footer}>
      <PickerField
        icon={FileText}
        label={t('upload.file', { limit: formatFileSize(MAX_DOCUMENT_BYTES) })}
        value={file.value && joinDetails(file.value.name, formatFileSize(file.value.sizeBytes))}
        error={picking.errorMessage ?? getValidationMessage(errors.file?.message)}
        onPress={() => picking.runAction(chooseFile)}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('upload.name')}
        maxLength={MAX_DOCUMENT_TITLE_LENGTH}
      />
      <RecipientFields
        value={recipient.value}
        error={getValidationMessage(errors.recipient?.userId?.message)}
        onChange={recipient.onChange}
      />
    </FormScreen>
  );
}

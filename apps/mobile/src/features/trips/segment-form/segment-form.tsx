import { resolveSegmentDraft, type SegmentContent, type SegmentDraft } from '@business-travel/domain/trips';
import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldError,
  FormScreen,
  navigateBack,
  useAction,
  useDiscardGuard,
  useValidationMessage,
} from '../../../ui';
import { trimDraftText } from './form-values';
import { SegmentFields } from './segment-fields';

interface SegmentFormProps {
  initialDraft: SegmentDraft;
  /** Marks missing fields from the start, for a booking that an import left incomplete. */
  showsInitialErrors?: boolean;
  /** The form closes when the promise resolves. */
  onSave: (content: SegmentContent) => Promise<void>;
}

export function SegmentForm({
  initialDraft,
  showsInitialErrors = false,
  onSave,
}: SegmentFormProps): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const getValidationMessage = useValidationMessage();
  const [draft, setDraft] = useState(initialDraft);
  const [showsErrors, setShowsErrors] = useState(showsInitialErrors);
  const allowLeaving = useDiscardGuard(!isEqual(draft, initialDraft));
  const { content, issues } = resolveSegmentDraft(trimDraftText(draft));
  const errors = showsErrors
    ? Object.fromEntries(issues.map(({ field, code }) => [field, getValidationMessage(code)]))
    : {};

  const saveSegment = useAction(async () => {
    setShowsErrors(true);
    if (!content) return;
    await onSave(content);
    allowLeaving();
    navigateBack();
  });

  const footer = (
    <>
      {showsErrors && !content && <FieldError message={t('common:validation.checkFields')} />}
      <Button label={t('common:actions.save')} state={saveSegment.state} onPress={saveSegment.runAction} />
    </>
  );
  return (
    <FormScreen title={t(`types.${draft.type}`)} footer={footer}>
      <SegmentFields
        draft={draft}
        errors={errors}
        onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))}
      />
    </FormScreen>
  );
}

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
import { PriceFields } from './price-fields';
import { SegmentFields } from './segment-fields';
import { usePriceInput } from './use-price-input';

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
  const price = usePriceInput(initialDraft);
  const allowLeaving = useDiscardGuard(!isEqual(draft, initialDraft) || price.hasChanges);

  const { content, issues } = resolveSegmentDraft({ ...trimDraftText(draft), ...price.fields });
  const isValid = content && price.issue === undefined;
  const errors = showsErrors
    ? Object.fromEntries(issues.map(({ field, code }) => [field, getValidationMessage(code)]))
    : {};

  const saveSegment = useAction(async () => {
    setShowsErrors(true);
    if (!isValid) return;
    await onSave(content);
    allowLeaving();
    navigateBack();
  });

  const footer = (
    <>
      {showsErrors && !isValid && <FieldError message={t('common:validation.checkFields')} />}
      <Button label={t('common:actions.save')} state={saveSegment.state} onPress={saveSegment.runAction} />
    </>
  );
  return (
    <FormScreen title={t(`types.${draft.type}`)} footer={footer}>
      <SegmentFields
        priceFields={
          <PriceFields
            value={price.input}
            issue={showsErrors ? price.issue : undefined}
            onChange={price.setInput}
          />
        }
        draft={draft}
        errors={errors}
        onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))}
      />
    </FormScreen>
  );
}

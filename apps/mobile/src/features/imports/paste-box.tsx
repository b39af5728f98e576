import {
  createPendingImport,
  MAX_IMPORT_TEXT_LENGTH,
  parsedImportsTable,
} from '@business-travel/domain/imports';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createRecord } from '../../database';
import { useAccountServices } from '../../services';
import { Button, FieldError, IconTile, Input, spacing, useAction, useDiscardGuard } from '../../ui';

export function PasteBox(): ReactElement {
  const { t } = useTranslation('imports');
  const { database } = useAccountServices();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const isTooLong = text.length > MAX_IMPORT_TEXT_LENGTH;
  useDiscardGuard(hasText);
  const submitText = useAction(async () => {
    await createRecord(database, parsedImportsTable, {
      ...createPendingImport('paste', database.clock.now()),
      originalText: text,
    });
    Keyboard.dismiss();
    setText('');
  });
  return (
    <View style={styles.pasteBox}>
      <View style={styles.inputLine}>
        <IconTile icon={ClipboardPaste} tone="textSecondary" />
        <Input
          aria-label={t('paste.label')}
          placeholder={t('paste.label')}
          value={text}
          onChangeText={setText}
          multiline
          autoCorrect={false}
          style={[styles.input, hasText && styles.filledInput]}
        />
      </View>
      {isTooLong && <FieldError message={t('paste.tooLong')} />}
      {hasText && (
        <Button
          label={t('paste.submit')}
          state={isTooLong ? 'disabled' : submitText.state}
          onPress={submitText.runAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pasteBox: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  inputLine: { flexDirection: 'row', gap: spacing.md },
  input: { flex: 1, minHeight: 44, paddingTop: 10, fontSize: 15, textAlignVertical: 'top' },
  filledInput: { height: 132 },
});

import {
  checkReading,
  type Meter,
  type Reading,
  type ReadingCheck,
  type ReadingEntry,
} from '@swardline/core';
import { useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PhotoField } from '../../components/photos/PhotoField';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { usePorts } from '../../device/PortsContext';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord, useRecordActions, useSettings } from '../../store';
import { colors } from '../../theme';
import { ReadingCheckDialog } from './ReadingCheckDialog';
import { ReadingFields } from './ReadingFields';
import { ReplacementFields } from './ReplacementFields';
import { useReadingForm } from './useReadingForm';

/** Android ignores a request for the keypad until the dialog has returned the window focus. */
const DIALOG_CLOSE_DELAY_MS = 200;

interface ReadingFormProps extends ScreenProps<'ReadingForm'> {
  meter: Meter;
  reading: Reading | undefined;
}

function ReadingForm({ navigation, route, meter, reading }: ReadingFormProps) {
  const { projectId, meterId, shouldGoBack } = route.params;
  const { haptics } = usePorts();
  const { unitSystem } = useSettings();
  const { deleteRecord } = useRecordActions();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const state = useReadingForm(meter, reading);
  const disableGuard = useDiscardGuard(state.hasChanges, () => void runAction(state.clearDraft));
  const [question, setQuestion] = useState<{ entry: ReadingEntry; check: ReadingCheck }>();
  const scrollViewRef = useRef<ScrollView>(null);
  const shouldScrollToEndRef = useRef(false);

  const closeQuestion = () => setQuestion(undefined);

  function saveEntry(entry: ReadingEntry) {
    closeQuestion();
    void runAction(async () => {
      const readingId = await state.saveReading(entry);
      haptics.playSuccess();
      disableGuard();
      if (!shouldGoBack)
        return navigation.replace('Recommendation', { projectId, meterId, readingId });
      showToast('Reading corrected');
      navigation.goBack();
    });
  }

  function checkAndSaveEntry(entry: ReadingEntry) {
    Keyboard.dismiss();
    const check = checkReading(entry, state.context, unitSystem);
    if (check) setQuestion({ entry, check });
    else saveEntry(entry);
  }

  const submitForm = () => void state.form.handleSubmit(checkAndSaveEntry)();

  function returnToValueField() {
    closeQuestion();
    setTimeout(() => state.form.setFocus('value'), DIALOG_CLOSE_DELAY_MS);
  }

  function showReplacementFields() {
    closeQuestion();
    shouldScrollToEndRef.current = true;
    state.form.setValue('isReplacement', true);
  }

  function scrollToNewFields() {
    if (shouldScrollToEndRef.current) scrollViewRef.current?.scrollToEnd();
    shouldScrollToEndRef.current = false;
  }

  function correctPrevious(readingId: string) {
    closeQuestion();
    navigation.push('ReadingForm', { projectId, meterId, readingId, shouldGoBack: true });
  }

  async function deleteReading(record: Reading) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this reading?',
      message: 'Use and advice will be worked out again without it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecord('reading', record);
    await state.clearDraft();
    showToast('Reading deleted');
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen
      title={reading ? 'Correct reading' : 'New reading'}
      actions={
        reading && (
          <IconButton
            icon="trash-outline"
            label="Delete reading"
            color={colors.danger}
            onPress={() => void runAction(() => deleteReading(reading))}
          />
        )
      }
      footer={
        <>
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <Button label="Save reading" isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <ScreenScrollView ref={scrollViewRef} onContentSizeChange={scrollToNewFields}>
        {state.isRestored && (
          <Notice tone="info" message="You typed this earlier. It is not saved yet." />
        )}
        <ReadingFields state={state} onSubmit={submitForm} />
        <Card title="Dial photo (optional)">
          <PhotoField target={{ parentId: state.draftId, mode: 'singleDraft' }} />
        </Card>
        {state.context.otherReadings.length > 0 && (
          <ReplacementFields form={state.form} onTurnOn={showReplacementFields} />
        )}
      </ScreenScrollView>
      {question && (
        <ReadingCheckDialog
          {...question}
          meter={meter}
          onSaveAnyway={() => saveEntry(question.entry)}
          onRollover={checkAndSaveEntry}
          onReplacement={showReplacementFields}
          onCorrectPrevious={correctPrevious}
          onDismiss={returnToValueField}
        />
      )}
    </Screen>
  );
}

export function ReadingFormScreen(screenProps: ScreenProps<'ReadingForm'>) {
  const { meterId, readingId } = screenProps.route.params;
  const liveMeter = useRecord('meter', meterId);
  // A deletion that syncs in while the form is open must not discard what was typed.
  const [openedMeter] = useState(liveMeter);
  const [reading] = useState(useRecord('reading', readingId));

  if (!openedMeter) return <DeletedRecordScreen kind="meter" />;
  if (readingId && !reading) return <DeletedRecordScreen kind="reading" />;
  return <ReadingForm {...screenProps} meter={liveMeter ?? openedMeter} reading={reading} />;
}

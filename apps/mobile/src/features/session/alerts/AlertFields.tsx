import {
  ALERT_LEVELS,
  MAX_ALERT_LENGTH,
  MAX_DISMISS_SECONDS,
  type AlertContent,
} from '@tableside/core/alerts';
import { capitalizeText } from '@tableside/core/text';
import { FormChoiceField, FormNumberField, FormTextField } from '@tableside/ui/forms';
import { ALERT_APPEARANCES } from '@tableside/ui/playerView';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '../../../hooks/index.ts';
import { AlertPreview, formatAlertTimer } from './AlertPreview.tsx';

const TIMER_OPTIONS = [5, 10, 30, 0].map((value) => ({ value, label: formatAlertTimer(value) }));

const styles = StyleSheet.create({ text: { minHeight: 68 } });

function LivePreview(): ReactNode {
  const { level = 'info', speaker = '', text = '' } = useWatch<AlertContent>();
  const previewText = text.trim().replace(/\s+/g, ' ').slice(0, MAX_ALERT_LENGTH);
  return (
    <View aria-label="Alert preview">
      <AlertPreview
        alert={{ level, speaker: speaker.trim(), text: previewText || 'Your words appear here.' }}
      />
    </View>
  );
}

/** The preview and the inputs for the `AlertContent` in the enclosing `FormProvider`. */
export function AlertFields(): ReactNode {
  const { icons } = ALERT_APPEARANCES[useWorkspace().system];
  const levelOptions = ALERT_LEVELS.map((value) => ({
    value,
    label: capitalizeText(value),
    icon: icons[value],
  }));

  return (
    <>
      <LivePreview />
      <FormTextField multiline name="text" label="Text" style={styles.text} />
      <FormTextField
        name="speaker"
        label="Speaker"
        placeholder="Optional"
        autoCapitalize="sentences"
      />
      <FormChoiceField name="level" label="Level" options={levelOptions} />
      <FormChoiceField
        name="dismissSeconds"
        label="Timer"
        options={TIMER_OPTIONS}
        error={undefined}
      />
      <FormNumberField
        name="dismissSeconds"
        label="Seconds"
        hint={`Up to ${MAX_DISMISS_SECONDS}. With 0 it stays until you dismiss it.`}
      />
    </>
  );
}

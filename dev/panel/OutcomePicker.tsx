import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText, ChipGroup } from '@/components/ui';
import { capitalizeText } from '@/lib/text/format';

interface Props<Outcome> {
  label: string;
  outcomes: readonly Outcome[];
  initialOutcome: Outcome;
  onChange: (outcome: Outcome) => void;
}

/** Formats `noSpeech` as `No speech`. */
function formatOutcome(outcome: string): string {
  return capitalizeText(outcome.replace(/\B[A-Z]/g, ' $&').toLowerCase());
}

export function OutcomePicker<Outcome extends string>({
  label,
  outcomes,
  initialOutcome,
  onChange,
}: Props<Outcome>): ReactNode {
  const [selectedOutcome, setSelectedOutcome] = useState(initialOutcome);
  return (
    <View>
      <AppText variant="overline" color="textMuted">
        {label}
      </AppText>
      <ChipGroup
        label={label}
        choices={outcomes.map((outcome) => ({ value: outcome, label: formatOutcome(outcome) }))}
        value={selectedOutcome}
        onChange={(outcome) => {
          setSelectedOutcome(outcome);
          onChange(outcome);
        }}
      />
    </View>
  );
}

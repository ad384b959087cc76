import type { ReactElement } from 'react';
import sortBy from 'lodash/sortBy';
import { type FieldValues } from 'react-hook-form';
import { foldText } from '@lending/core';
import type { Option } from '@/components/base';
import { useField } from '@/hooks/useField';
import { Choices } from './Choices';
import type { FieldProps } from './FieldCard';
import { TextField } from './TextField';

const SHOWN = 6;

/** The option that the text names, by its label or its value. */
export function optionNamed<O extends Option<string>>(options: readonly O[], text = ''): O | undefined {
  const wanted = foldText(text);
  return options.find(({ label, value }) => foldText(label) === wanted || foldText(value) === wanted);
}

interface Props<V extends FieldValues> extends FieldProps<V> {
  options: readonly Option<string>[];
  onChangeText?: (text: string) => void;
}

/** For a choice among hundreds: typing brings up the few that match. The form holds the text. */
export function SuggestField<V extends FieldValues>({ options, ...box }: Props<V>): ReactElement {
  const { field } = useField({ control: box.control, name: box.name });
  const typed = foldText(field.value ?? '');
  const placeIn = ({ label }: Option<string>): number => foldText(label).indexOf(typed);
  const settled = !typed || options.some(({ label }) => foldText(label) === typed);
  const matches = settled
    ? []
    : sortBy(
        options.filter((option) => placeIn(option) >= 0),
        placeIn,
      );

  function pick(label: string): void {
    field.onChange(label);
    box.onChangeText?.(label);
  }

  return (
    <>
      <TextField {...box} autoCorrect={false} autoComplete="off" />
      {matches.length > 0 && (
        <Choices
          label={`Matches for ${box.label}`}
          options={matches.slice(0, SHOWN).map(({ label }) => ({ label, value: label }))}
          chosen={[]}
          onPress={pick}
        />
      )}
    </>
  );
}

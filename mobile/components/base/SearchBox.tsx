import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import debounce from 'lodash/debounce';
import { useWide } from '@/hooks/useWide';
import { colors, corners, sizes, space, typography } from '@/theme';
import { cardSurface } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const PAUSE_MS = 250;

interface Props {
  /** Also the placeholder. */
  label: string;
  /** Called once typing pauses. Must keep its identity, as a state setter does. */
  onSearch: (text: string) => void;
}

export function SearchBox({ label, onSearch }: Props): ReactElement {
  const [text, setText] = useState('');
  const wide = useWide();
  const search = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch]);
  useEffect(() => () => search.cancel(), [search]);

  function change(typed: string): void {
    setText(typed);
    search(typed.trim());
    if (typed === '') search.flush();
  }

  return (
    <View style={[cardSurface, styles.box, wide && styles.wide]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textThird}
        value={text}
        onChangeText={change}
        onSubmitEditing={() => search.flush()}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, text === '' && styles.blank]}
      />
      <View style={styles.lens}>
        <Icon name="search" color={colors.textThird} />
      </View>
      {text !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            size={20}
            tone="neutral"
            label="Clear search"
            onPress={() => change('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  wide: { minWidth: 400 },
  input: { ...typography.body, minHeight: 48, paddingHorizontal: sizes.touch, borderRadius: corners.card },
  blank: { paddingRight: space.sm },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});

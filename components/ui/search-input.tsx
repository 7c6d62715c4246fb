import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Input } from './input';

interface SearchInputProps {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchInput({ label, query, onChange }: SearchInputProps): ReactElement {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={query}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search" size={18} color="mutedForeground" />
        </View>
      }
      trailing={
        query !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            iconSize={20}
            color="mutedForeground"
            onPress={() => onChange('')}
          />
        )
      }
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: 12 },
});

import type {ReactElement} from 'react';
import {TextField} from 'components/TextField';
import {t} from 'i18n';

interface OpponentSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function OpponentSearchField({query, onChange}: OpponentSearchFieldProps): ReactElement {
  return (
    <TextField
      label={t('opponents.search')}
      icon="magnify"
      value={query}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}

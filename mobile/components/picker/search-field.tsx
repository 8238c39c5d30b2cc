import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';

interface SearchFieldProps {
  text: string;
  onChange: (text: string) => void;
  placeholder: string;
}

/** Never writes `text` back into the input, which would end a Japanese keyboard's composition. */
const SearchField = ({ text, onChange, placeholder }: SearchFieldProps): ReactElement => {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [firstText] = useState(text);

  const handleClear = (): void => {
    input.current?.clear();
    input.current?.focus();
    onChange('');
  };

  return (
    <View className="flex-row items-center gap-2">
      <TextField
        ref={input}
        icon="search"
        className="flex-1"
        placeholder={placeholder}
        defaultValue={firstText}
        onChangeText={onChange}
        autoFocus
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="search"
        testID="search-input"
      />
      {text !== '' && (
        <IconButton
          icon="backspace-outline"
          label={t('picker.clearText')}
          onPress={handleClear}
          testID="search-clear"
        />
      )}
    </View>
  );
};

export default SearchField;

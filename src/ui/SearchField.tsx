import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Field } from './Field';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props): ReactElement {
  const clear = (
    <IconButton label="Clear search" icon={X} tone="muted" onPress={() => props.onChangeText('')} />
  );
  return (
    <Field
      icon={Search}
      keyboardType="default"
      returnKeyType="search"
      trailing={props.value !== '' && clear}
      {...props}
    />
  );
}
